import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { ThemeContext, type Theme } from './theme';
import { PALETTES } from './tokens';

const TABLE_WIDTH = 300;
const DOSE_LINE_WIDTH = 380;
const TWO_PANE_WIDTH = 760;

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(2, Math.max(1, fontScale * BROWSER_TEXT_SCALE));
  const usable = width / textScale;
  const room = usable < TABLE_WIDTH ? 'tight' : usable < TWO_PANE_WIDTH ? 'single' : 'double';
  const narrow = usable < DOSE_LINE_WIDTH;
  const theme = useMemo(
    (): Theme => ({ scheme, colors: PALETTES[scheme], textScale, room, narrow }),
    [scheme, textScale, room, narrow],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
