import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { STACK } from '../layout/stack';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

// Not gluestack's: its components are never freed once mounted, and cards come and go with every result.
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, !flush && styles.padded, style]} {...rest} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    ...STACK,
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
  },
  padded: { padding: space.lg, gap: space.md },
}));
