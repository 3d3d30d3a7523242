import { createElement, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLaunched } from '../layout/launch';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';
import { ICONS } from './icons';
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
const Svg = svgElement('svg');

/** Decoration only: the words beside an icon carry its meaning. */
export const Icon = memo(function Icon({ name, color = 'muted', size = 18, lineHeight }: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const side = size * Math.min(textScale, MAX_GROWTH);
  const launched = useLaunched();
  return (
    <View aria-hidden style={{ width: side, height: lineHeight ?? side, justifyContent: 'center' }}>
      {launched && (
        <Svg
          width={side}
          height={side}
          viewBox="0 0 24 24"
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {ICONS[name].node.map(([tag, attributes]) => createElement(svgElement(tag), attributes))}
        </Svg>
      )}
    </View>
  );
});
