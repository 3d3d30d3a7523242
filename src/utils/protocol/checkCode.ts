// Part of format version 1: stored records, shared files and printed sheets all carry this code,
// so a change to what is hashed, or to its order, needs a new format version.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { memoize } from '../memoize';
import type { AmountUnit } from '../units';
import type { Protocol, Tier, WeightRule } from './schema';

// "0.20" and "0.2" dose alike, and so do 0 units and 0 units/kg. Each pair gets one code.
function bound(value: string | null, exclusive: boolean = false): unknown {
  return value === null ? null : [Number(value), exclusive];
}

function amount(value: number | null, unit: AmountUnit): unknown {
  return value ? [value, unit] : null;
}

function weightRuleContent(rule: WeightRule): unknown[] {
  return rule.kind === 'cap' ? [rule.maxKg] : [rule.factor, rule.thresholdPercent];
}

function tierContent({ exception, ...tier }: Tier): unknown[] {
  return [
    bound(tier.lower, tier.lowerExclusive),
    bound(tier.upper, tier.upperExclusive),
    amount(tier.bolus, tier.bolusUnit),
    tier.bolusCap,
    tier.holdMinutes,
    amount(tier.rateChange, tier.rateChangeUnit),
    tier.recheckHours,
    tier.callPrescriber,
    tier.stopAndCall,
    tier.note,
    exception && [exception.withinHours, exception.minCurrentRate, exception.rateChange],
  ];
}

function content(protocol: Protocol): unknown[] {
  return [
    protocol.labType,
    protocol.dosingMode,
    bound(protocol.rangeLow),
    bound(protocol.rangeHigh),
    amount(protocol.initialBolus, protocol.initialBolusUnit),
    protocol.initialMaxBolus,
    amount(protocol.initialInfusion, protocol.initialInfusionUnit),
    protocol.initialMaxInfusion,
    protocol.firstCheckHours,
    protocol.bolusRounding,
    protocol.rateRounding,
    protocol.concentration,
    protocol.weightRule && weightRuleContent(protocol.weightRule),
    bound(protocol.callBelow),
    bound(protocol.callAbove),
    protocol.note,
    protocol.tiers.map(tierContent),
  ];
}

/** Eight characters that change with anything that affects a result. It detects accidents; it is no signature. */
export const checkCodeOf = memoize((protocol: Protocol): string => {
  const hex = bytesToHex(sha256(utf8ToBytes(JSON.stringify(content(protocol))))).toUpperCase();
  return `${hex.slice(0, 4)}-${hex.slice(4, 8)}`;
});
