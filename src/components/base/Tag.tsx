import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFills } from '../theme/fills';
import { radius, space, TINTS, type Tint } from '../theme/tokens';
import { Box } from './primitives';
import { Text } from './Text';

export const Tag = memo(function Tag({ text, tint = 'accent' }: { text: string; tint?: Tint }): ReactNode {
  const fills = useFills();
  return (
    <Box style={[styles.tag, fills[TINTS[tint].soft]]}>
      <Text variant="caption" strong color={TINTS[tint].ink}>
        {text}
      </Text>
    </Box>
  );
});

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.sm },
});
