/** Drops the entries whose condition failed, as in `[isLate && 'late']`. */
export function present<T>(items: readonly (T | false | '' | null | undefined)[]): T[] {
  return items.filter((item): item is T => Boolean(item));
}
