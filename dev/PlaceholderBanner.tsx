import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '../src/components/base/Text';
import { makeStyles } from '../src/components/theme/theme';

/** Only a browser tells this without a permission. On a phone, use the "offline" script. */
export function isOffline(): boolean {
  return Platform.OS === 'web' && !navigator.onLine;
}

export function PlaceholderBanner({ onUnavailable }: { onUnavailable: () => void }): ReactNode {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    window.addEventListener('offline', onUnavailable);
    return () => window.removeEventListener('offline', onUnavailable);
  }, [onUnavailable]);
  return (
    <View style={useStyles().banner}>
      <Text variant="small">Placeholder banner</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    width: '100%',
    maxWidth: 320,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.sunken,
  },
}));
