import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { keepUnitsAttached } from '../../utils/lineBreaks';
import type { Fact } from '../../utils/wording/protocol';
import { useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Box } from './primitives';
import { Text } from './Text';

export function FactList({ facts, dense }: { facts: Fact[]; dense?: boolean }): ReactNode {
  const { room, textScale } = useTheme();
  const beside = room !== 'tight';
  return (
    <Box style={!dense && styles.list}>
      {facts.map(({ label, value }) => (
        <Box key={label} accessible style={beside && styles.row}>
          <Text variant="small" color="muted" style={beside && { width: 100 * textScale, flexShrink: 0 }}>
            {label}
          </Text>
          <Text variant="small" strong={label !== 'Note'}>
            {keepUnitsAttached(value)}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
});
