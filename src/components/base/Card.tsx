import { Card as GluestackCard } from '@gluestack-ui/themed/build/components/Card';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }): ReactNode {
  const styles = useStyles();
  return <GluestackCard style={[styles.card, !flush && styles.padded, style]} {...rest} />;
}

/** A card of rows with a rule between each two. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.map(
        children,
        (child, index) => child && <View style={index > 0 && styles.ruled}>{child}</View>,
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
}));
