import { useFonts } from 'expo-font';
import { FONT_FILES } from './fontFiles';

/** A phone must have a font before it draws text in it. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
