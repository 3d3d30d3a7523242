import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './primitives';
import { Text } from './Text';

/** The code wraps as a whole, since it is compared character by character. */
export function CheckCode({
  code,
  variant,
  testID,
}: {
  code: string;
  testID?: string;
  variant: 'small' | 'caption';
}): ReactNode {
  return (
    <Box style={styles.line}>
      <Text variant={variant} color="muted">
        {'Check code '}
      </Text>
      <Text variant={variant} strong testID={testID}>
        {code}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
