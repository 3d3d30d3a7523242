import { present } from '../collections';
import type { Protocol } from '../protocol/schema';
import type { TierMatch } from './matchTier';
import type { LabReading, Notice } from './result';

/** What the sheet says about a lab value, whatever the dose comes to. */
export function tierNotices(
  protocol: Protocol,
  { tier, shortOf }: TierMatch,
  { sign, value }: LabReading,
): Notice[] {
  const { callBelow, callAbove } = protocol;
  // An open-ended value may lie past the threshold, so it gets the instruction too.
  const mayBeBelow = callBelow !== null && (value.lt(callBelow) || '<≤'.includes(sign));
  const mayBeAbove = callAbove !== null && (value.gt(callAbove) || '>≥'.includes(sign));
  return present<Notice>([
    tier.callPrescriber && { kind: 'callPrescriber' },
    mayBeBelow && { kind: 'callThreshold', sign: '<', bound: callBelow },
    mayBeAbove && { kind: 'callThreshold', sign: '>', bound: callAbove },
    tier.note !== '' && { kind: 'tierNote', text: tier.note },
    shortOf && { kind: 'betweenRows', used: tier, next: shortOf },
  ]);
}
