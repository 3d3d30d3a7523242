import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../appServices';

// Only performAndroidHapticsAsync works without the VIBRATE permission. Both effects exist on every supported Android.
function play(android: ExpoHaptics.AndroidHaptics, ios: ExpoHaptics.ImpactFeedbackStyle): void {
  if (Platform.OS === 'web') return;
  const playing =
    Platform.OS === 'android'
      ? ExpoHaptics.performAndroidHapticsAsync(android)
      : ExpoHaptics.impactAsync(ios);
  // A phone that cannot vibrate has lost nothing.
  playing.catch(() => undefined);
}

export const haptics: Haptics = {
  resultReady: () => play(ExpoHaptics.AndroidHaptics.Context_Click, ExpoHaptics.ImpactFeedbackStyle.Light),
  deleted: () => play(ExpoHaptics.AndroidHaptics.Long_Press, ExpoHaptics.ImpactFeedbackStyle.Heavy),
};
