import type { ElementType } from 'react';

/** A browser draws SVG itself, far sooner than through react-native-svg. */
export function svgElement(tag: string): ElementType {
  return tag as ElementType;
}
