import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from './tokens';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  /** How far the user has enlarged text, from 1 to 2. */
  textScale: number;
  /** What fits across the window at this text size: less than a table, one pane, or two. */
  room: 'tight' | 'single' | 'double';
  /** Whether the lines of a dose may wrap. */
  narrow: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: PALETTES.light,
  textScale: 1,
  room: 'single',
  narrow: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current colour scheme, each built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const built: Partial<Record<Scheme, T>> = {};
  return function useStyles(): T {
    const { scheme, colors } = useTheme();
    return sheetFor(scheme, colors);
  };

  function sheetFor(scheme: Scheme, colors: Palette): T {
    return (built[scheme] ??= StyleSheet.create(build(colors)));
  }
}
