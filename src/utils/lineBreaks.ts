const FIGURE_BEFORE_UNIT = /[\d.,–]{0,16}\d(?= (?:(?:units|mL|min|h|hours|s|kg|lb|cm)\b|in\))) /g;
const LONG_WORD = /\S{15,}/g;

/** Keeps a figure and its unit on one line. A range is left free, or it would break at its dash instead. */
export function keepUnitsAttached(text: string): string {
  return text
    .replace(FIGURE_BEFORE_UNIT, (figure) => (figure.includes('–') ? figure : figure.replace(' ', '\u00a0')))
    .replaceAll('(max ', '(max\u00a0');
}

/** For lines of two or three words, which hold neither a whole cap nor a name such as "Stroke/EP/VAD/High". */
export function forShortLines(text: string): string {
  return keepUnitsAttached(text)
    .replaceAll('(max\u00a0', '(max ')
    .replaceAll('–', '–\u2060')
    .replace(LONG_WORD, (word) => word.replaceAll('/', '/\u200b'));
}
