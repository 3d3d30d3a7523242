import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import mark from '../../../assets/brand/mark.json';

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
