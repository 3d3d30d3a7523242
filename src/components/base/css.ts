import type { HTMLAttributes } from 'react';
import type { StyleProp } from 'react-native';
import { unstable_createElement } from 'react-native-web';
import { memoize } from '../../utils/memoize';

type Css = Pick<HTMLAttributes<HTMLElement>, 'className' | 'style'>;

/** A list of styles, with the lists that continue it. */
interface Combination {
  css?: Css;
  followedBy?: (style: object) => Combination;
}

const NO_STYLES: Combination = {};

function extend(combination: Combination, style: StyleProp<object>): Combination {
  if (!style) return combination;
  if (Array.isArray(style)) return style.reduce(extend, combination);
  combination.followedBy ??= memoize(() => ({}));
  return combination.followedBy(style);
}

/** For the web only. Each combination of styles is turned into classes once. */
export function cssOf(style: StyleProp<object>): Css {
  return (extend(NO_STYLES, style).css ??= unstable_createElement('div', { style }).props);
}
