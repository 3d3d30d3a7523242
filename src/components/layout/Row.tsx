import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { STACK } from './stack';

/** Equal columns, which stack once each would be narrower than `basis` at the user's text size. */
export function Row({ basis = 120, children }: { basis?: number; children: ReactNode }): ReactNode {
  const { textScale } = useTheme();
  const cell = [styles.cell, { flexBasis: basis * textScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}

/** Items at their own width, which wrap. With `spread` they stand at both ends. */
export function Inline({ spread, style, ...rest }: ViewProps & { spread?: boolean }): ReactNode {
  return <View style={[styles.inline, spread && styles.spread, style]} {...rest} />;
}

export function Column({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.column, style]} {...rest} />;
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
