import type { ReactNode } from 'react';
import { STACK } from '../layout/stack';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Box, type BoxProps } from './primitives';

// Not gluestack's: its components are never freed once mounted, and cards come and go with every result.
export function Card({ flush, style, ...rest }: BoxProps & { flush?: boolean }): ReactNode {
  const styles = useStyles();
  return <Box style={[styles.card, !flush && styles.padded, style]} {...rest} />;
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
