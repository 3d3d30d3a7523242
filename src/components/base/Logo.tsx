import type { ReactNode } from 'react';
import mark from '../../../assets/brand/mark.json';
import { svgElement } from './svg';

const [Svg, Rect, Path] = [svgElement('svg'), svgElement('rect'), svgElement('path')];

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={22} fill={mark.ground} />
      <Path
        d={mark.tiers}
        stroke={mark.tiersColor}
        strokeWidth={mark.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Path d={mark.drop} fill={mark.dropColor} />
    </Svg>
  );
}
