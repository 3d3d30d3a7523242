import { Platform, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';
import type { FONT_FILES } from './fontFiles';

const family = (name: keyof typeof FONT_FILES): string =>
  Platform.OS === 'web' ? `${name}, sans-serif` : name;

export const FONTS = { regular: family('IBMPlexSans_400Regular'), strong: family('IBMPlexSans_600SemiBold') };

/** `grows` limits how far type that is already large follows the user's text size, so that it still fits. */
export const TYPE = {
  figure: { size: 42, line: 48, grows: 1.4, strong: true },
  unit: { size: 18, line: 24, grows: 1.3, strong: true },
  title: { size: 22, line: 28, grows: 1.4, strong: true },
  heading: { size: 17, line: 23, grows: 2, strong: true },
  value: { size: 18, line: 24, grows: 2, strong: true },
  body: { size: 16, line: 22, grows: 2, strong: false },
  small: { size: 14, line: 20, grows: 2, strong: false },
  unitPicker: { size: 14, line: 20, grows: 1.5, strong: false },
  label: { size: 13, line: 18, grows: 2, strong: true },
  caption: { size: 12, line: 16, grows: 2, strong: false },
  tab: { size: 11, line: 14, grows: 1, strong: true },
} as const;

export type Variant = keyof typeof TYPE;

export function typeStyle(variant: Variant): TextStyle {
  const { size, line, grows, strong } = TYPE[variant];
  const scale = Math.min(BROWSER_TEXT_SCALE, grows);
  return {
    fontFamily: strong ? FONTS.strong : FONTS.regular,
    fontSize: size * scale,
    lineHeight: line * scale,
  };
}
