import { createElement, memo, type ReactNode } from 'react';
import { useLaunched } from '../layout/launch';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';
import { ICONS } from './icons';
import { Box } from './primitives';
import { svgElement } from './svg';

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
  /** Centres the icon on a line of text of this height. */
  lineHeight?: number;
}

const MAX_GROWTH = 1.3;
const RIGID = { flexShrink: 0 };
const Svg = svgElement('svg');

/** Decoration only: the words beside an icon carry its meaning. */
export const Icon = memo(function Icon({ name, color = 'muted', size = 18, lineHeight }: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const side = size * Math.min(textScale, MAX_GROWTH);
  const height = lineHeight ?? side;
  if (!useLaunched()) return <Box style={{ width: side, height }} />;
  return (
    <Svg
      aria-hidden
      style={RIGID}
      width={side}
      height={height}
      viewBox="0 0 24 24"
      fill="none"
      stroke={colors[color]}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {ICONS[name].node.map(([tag, attributes]) => createElement(svgElement(tag), attributes))}
    </Svg>
  );
});
