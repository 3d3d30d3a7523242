import { present } from '../collections';
import { formatDateTime } from '../format';
import { REVIEWS_NEEDED, type Source } from '../protocol/source';

export function sourceTag(source: Source): string {
  return source.kind === 'published' ? source.tag : 'Custom protocol';
}

export function reviewStatus(source: Source): string {
  if (source.kind === 'custom') return 'Yours to check against your sheet';
  if (source.reviewCount === 0) return 'Not yet checked by a clinician';
  if (source.reviewCount < REVIEWS_NEEDED)
    return `Checked by ${source.reviewCount} of ${REVIEWS_NEEDED} clinicians`;
  return `Checked by ${source.reviewCount} clinicians`;
}

/** A journal's citation never stands alone over local figures. */
export function sourceLines(source: Source): string[] {
  if (source.kind === 'published') return [source.citation];
  return present([
    source.adaptedFrom !== null && `Custom protocol adapted from ${source.adaptedFrom}.`,
    source.citation !== '' && `Site’s citation: ${source.citation}`,
    `Last edited ${formatDateTime(source.updatedAt)}.`,
  ]);
}
