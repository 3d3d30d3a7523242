import { Children, memo, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { STACK } from '../layout/stack';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

// Not gluestack's: its components are never freed once mounted, and cards come and go with every result.
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, !flush && styles.padded, style]} {...rest} />;
}

const Rule = memo(function Rule(): ReactNode {
  return <View style={useStyles().rule} />;
});

/** A card of rows with a rule between each two. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card flush>
      {Children.map(
        children,
        (child, index) =>
          child && (
            <>
              {index > 0 && <Rule />}
              {child}
            </>
          ),
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    ...STACK,
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  rule: { height: 1, backgroundColor: colors.line },
}));
