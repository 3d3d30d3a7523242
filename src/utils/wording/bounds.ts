import type { Sign } from '../parseNumber';
import type { Bounds } from '../protocol/schema';

/** As a sheet prints them, for tables: "<35", "35–45", "≥1.0". */
export function printedBounds({ lower, lowerExclusive, upper, upperExclusive }: Bounds): string {
  if (lower === null) return upper === null ? 'unbounded' : `${upperExclusive ? '<' : '≤'}${upper}`;
  if (upper === null) return `${lowerExclusive ? '>' : '≥'}${lower}`;
  return `${lowerExclusive ? '>' : ''}${lower}${upperExclusive ? ' to <' : '–'}${upper}`;
}

export function signInWords(sign: Sign, value: string): string {
  const phrases: Record<Sign, string> = {
    '=': value,
    '<': `less than ${value}`,
    '>': `more than ${value}`,
    '≤': `at most ${value}`,
    '≥': `at least ${value}`,
  };
  return phrases[sign];
}

/** In words, for results and screen readers, since < and > are easily mistaken for each other. */
export function spokenBounds({ lower, lowerExclusive, upper, upperExclusive }: Bounds): string {
  if (lower === null) return upper === null ? 'unbounded' : signInWords(upperExclusive ? '<' : '≤', upper);
  if (upper === null) return signInWords(lowerExclusive ? '>' : '≥', lower);
  return `${signInWords(lowerExclusive ? '>' : '=', lower)} to ${signInWords(upperExclusive ? '<' : '=', upper)}`;
}

/** For a result: a plain span as printed, and any sign in words. */
export function resultBounds(bounds: Bounds): string {
  const printed = printedBounds(bounds);
  return /[<>≤≥]/.test(printed) ? spokenBounds(bounds) : printed;
}
