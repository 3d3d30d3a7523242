import type { ComponentType } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';

// Only the props that the web twin handles too.
type Common = 'children' | 'style' | 'testID' | 'role' | 'aria-hidden';

export type BoxProps = Pick<ViewProps, Common | 'accessible' | 'aria-label'>;

export type PlainTextProps = Pick<
  TextProps,
  Common | 'maxFontSizeMultiplier' | 'selectable' | 'onPress' | 'suppressHighlighting'
>;

/** A view that is never measured or touched. */
export const Box: ComponentType<BoxProps> = View;

export const PlainText: ComponentType<PlainTextProps> = Text;
