import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, space, TINTS, type Tint } from '../theme/tokens';
import { Text } from './Text';

export const Tag = memo(function Tag({ text, tint = 'accent' }: { text: string; tint?: Tint }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[TINTS[tint].soft] }]}>
      <Text variant="caption" strong color={TINTS[tint].ink}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.sm },
});
