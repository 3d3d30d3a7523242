import { FONT_FILES } from './fontFiles';

// Asked for before the first render, so that the first layout can already use them.
for (const [family, file] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url("${file}")`, { display: 'swap' });
  document.fonts.add(face);
  // Without the file, text is drawn in the browser's own sans-serif.
  face.load().catch(() => undefined);
}

/** A browser redraws text when its font arrives, so nothing waits. */
export function useFontsReady(): boolean {
  return true;
}
