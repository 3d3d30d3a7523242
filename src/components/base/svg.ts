import type { ElementType } from 'react';
import { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Svg } from 'react-native-svg';

const ELEMENTS = {
  svg: Svg,
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

export function svgElement(tag: string): ElementType {
  return ELEMENTS[tag as keyof typeof ELEMENTS];
}
