import { memo, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { forShortLines } from '../../utils/lineBreaks';
import { makeStyles, useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';
import { FONTS, TYPE, typeStyle, type Variant } from '../theme/typography';
import { PlainText, type PlainTextProps } from './primitives';

interface Props extends PlainTextProps {
  variant?: Variant;
  color?: ColorName;
  strong?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  strong,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  // Text that can be copied stays exactly as it is.
  const hinted = useTheme().room === 'tight' && typeof children === 'string' && !rest.selectable;
  return (
    <PlainText
      maxFontSizeMultiplier={TYPE[variant].grows}
      style={[styles[variant], styles[color], strong && styles.strong, style]}
      {...rest}
    >
      {hinted ? forShortLines(children) : children}
    </PlainText>
  );
});

export function Heading({ level = 2, ...rest }: Props & { level?: number }): ReactNode {
  return <Text role="heading" aria-level={level} variant="heading" {...rest} />;
}

const useStyles = makeStyles<Record<string, TextStyle>>((colors) => ({
  ...Object.fromEntries(
    (Object.keys(TYPE) as Variant[]).map((variant) => [
      variant,
      { ...typeStyle(variant), flexShrink: 1, minWidth: 0 },
    ]),
  ),
  ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  strong: { fontFamily: FONTS.strong },
}));
