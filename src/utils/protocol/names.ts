import { NAME_CHARACTERS } from '../limits';

/** Shortens the name where it must, so that the suffix always fits. */
export function withSuffix(name: string, suffix: string): string {
  return `${name.slice(0, NAME_CHARACTERS - suffix.length - 1).trimEnd()} ${suffix}`;
}
