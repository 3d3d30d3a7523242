import { memoize } from '../memoize';
import { checkCodeOf } from './checkCode';
import type { Protocol } from './schema';

export const REVIEWS_NEEDED = 2;

interface Named {
  protocolId: string;
  protocolName: string;
  citation: string;
  checkCode: string;
}

/** Where a dose's figures come from. A custom protocol has no place for a review. */
export type Source =
  | (Named & { kind: 'published'; tag: string; reviewCount: number })
  | (Named & { kind: 'custom'; adaptedFrom: string | null; updatedAt: string });

/** How many different clinicians have checked the table as it stands now. */
export function reviewCountOf(protocol: Protocol): number {
  const { reviews = [], tableVersion } = protocol.publication ?? {};
  const current = reviews.filter(
    (review) => review.tableVersion === tableVersion && review.checkCode === checkCodeOf(protocol),
  );
  return new Set(current.map((review) => review.reviewer.toLowerCase())).size;
}

export const sourceOf = memoize((protocol: Protocol): Source => ({
  ...(protocol.publication
    ? { kind: 'published', tag: protocol.publication.tag, reviewCount: reviewCountOf(protocol) }
    : { kind: 'custom', adaptedFrom: protocol.copiedFromName, updatedAt: protocol.updatedAt }),
  protocolId: protocol.id,
  protocolName: protocol.name,
  citation: protocol.sourceCitation,
  // Hashed once it is shown, which a dose need not wait for.
  get checkCode() {
    return checkCodeOf(protocol);
  },
}));
