import { Children, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, type BoxProps } from '../base/primitives';
import { useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { STACK } from './stack';

/** Equal columns, which stack once each would be narrower than `basis` at the user's text size. */
export function Row({ basis = 120, children }: { basis?: number; children: ReactNode }): ReactNode {
  const { textScale } = useTheme();
  const cell = useMemo(() => [styles.cell, { flexBasis: basis * textScale }], [basis, textScale]);
  return (
    <Box style={styles.row}>
      {Children.map(children, (child) => child && <Box style={cell}>{child}</Box>)}
    </Box>
  );
}

/** Items at their own width, which wrap. With `spread` they stand at both ends. */
export function Inline({ spread, style, ...rest }: BoxProps & { spread?: boolean }): ReactNode {
  return <Box style={[styles.inline, spread && styles.spread, style]} {...rest} />;
}

export function Column({ style, ...rest }: BoxProps): ReactNode {
  return <Box style={[styles.column, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { ...STACK, flexGrow: 1, flexShrink: 1 },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  spread: { justifyContent: 'space-between' },
  column: { ...STACK, gap: space.md },
});
