import { memo, type ComponentType, type ReactNode } from 'react';
import type { Draft } from '../../utils/draft/draft';
import type { DraftProps } from './binding';

const IGNORED_KEYS = ['name', 'rangeLow', 'rangeHigh', 'rangeLink', 'tiers', 'pasted'] as const;

/** The type leaves out what `memoSection` ignores, so a section cannot show a stale value. */
export type SectionProps = DraftProps<Exclude<keyof Draft, (typeof IGNORED_KEYS)[number]>>;

/** For a part of the form that typing in the name, the range or the tiers need not redraw. */
export function memoSection(section: (props: SectionProps) => ReactNode): ComponentType<DraftProps> {
  return memo<DraftProps>(
    section,
    (before, after) =>
      before.feedback === after.feedback &&
      before.edit === after.edit &&
      (Object.keys(after.draft) as (keyof Draft)[]).every(
        (key) => before.draft[key] === after.draft[key] || IGNORED_KEYS.some((ignored) => ignored === key),
      ),
  );
}
