import { Platform, type ViewStyle } from 'react-native';

/**
 * Children one under another, at full width. Browsers measure nested flex columns over and over,
 * which doubles the layout time of a keystroke; a grid of one column looks the same.
 */
export const STACK = (
  Platform.OS === 'web'
    ? { display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', alignContent: 'flex-start' }
    : {}
) as ViewStyle;
