import type { ViewStyle } from 'react-native';
import { makeStyles } from './theme';
import type { ColorName } from './tokens';

/** A background in each colour. A style written inline would be converted again at every draw. */
export const useFills = makeStyles(
  (colors) =>
    Object.fromEntries(
      Object.entries(colors).map(([name, backgroundColor]) => [name, { backgroundColor }]),
    ) as Record<ColorName, ViewStyle>,
);
