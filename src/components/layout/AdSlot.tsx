import { useCallback, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';
import { space } from '../theme/tokens';

/** Goes last in a scrolling screen, so that it covers nothing and moves nothing. Without a banner it takes no space. */
export function AdSlot({
  Banner,
}: {
  Banner: ComponentType<{ onUnavailable: () => void }> | null;
}): ReactNode {
  const [unavailable, setUnavailable] = useState(false);
  const collapse = useCallback(() => setUnavailable(true), []);
  if (!Banner || unavailable) return null;
  return (
    <ErrorBoundary fallback={null}>
      <Box testID="ad-slot" style={styles.slot}>
        <Text variant="caption" color="muted">
          Advertisement
        </Text>
        <Banner onUnavailable={collapse} />
      </Box>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ slot: { marginTop: space.lg, alignItems: 'center', gap: space.xs } });
