import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { makeStyles } from '../theme/theme';
import type { ColorName } from '../theme/tokens';
import { FONTS, TYPE, typeStyle, type Variant } from '../theme/typography';

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  strong?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  strong,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].grows}
      style={[styles[variant], styles[color], strong && styles.strong, style]}
      {...rest}
    />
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
