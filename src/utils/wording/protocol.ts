// A protocol's figures, other than its tiers, in words.
import { present } from '../collections';
import { formatAmount } from '../format';
import { LABS, withLabUnit } from '../labs';
import type { Protocol, WeightRule } from '../protocol/schema';
import { signInWords } from './bounds';
import { MODE_NAMES } from './fields';
import { withCap } from './tiers';

export interface Fact {
  label: string;
  value: string;
}

export function targetInWords({ labType, rangeLow, rangeHigh }: Protocol): string {
  return `${LABS[labType].name} ${withLabUnit(`${rangeLow}–${rangeHigh}`, labType)}`;
}

function startingBolus({ initialBolus, initialBolusUnit, initialMaxBolus }: Protocol): string | null {
  return initialBolus
    ? withCap(formatAmount(initialBolus, initialBolusUnit), initialMaxBolus, 'units')
    : null;
}

function startingRate({ initialInfusion, initialInfusionUnit, initialMaxInfusion }: Protocol): string {
  return initialInfusion
    ? withCap(formatAmount(initialInfusion, initialInfusionUnit), initialMaxInfusion, 'units/h')
    : 'None';
}

export function startInWords(protocol: Protocol): string {
  return `${startingBolus(protocol) ?? 'No bolus'},\nthen ${startingRate(protocol)}`;
}

function weightRuleInWords(rule: WeightRule): string {
  return rule.kind === 'cap'
    ? `Actual, capped at ${formatAmount(rule.maxKg, 'kg')}`
    : `Above ${formatAmount(rule.thresholdPercent, '')}% of ideal: ideal + ${formatAmount(rule.factor, '')} × (actual − ideal)`;
}

function fact(label: string, value: string | false | null): Fact | null {
  return value ? { label, value } : null;
}

export function briefFacts(protocol: Protocol): Fact[] {
  const hours = protocol.firstCheckHours;
  return present([
    fact('Target', targetInWords(protocol)),
    fact('Starting bolus', startingBolus(protocol) ?? 'None'),
    fact('Starting rate', startingRate(protocol)),
    fact('First check', hours !== null && `After ${formatAmount(hours, 'h')}`),
  ]);
}

/** The optional rules that a site adds, each only where it is set. */
export function siteFacts(protocol: Protocol): Fact[] {
  const { bolusRounding, rateRounding, concentration, weightRule, callBelow, callAbove, labType } = protocol;
  const calls = present([callBelow && signInWords('<', callBelow), callAbove && signInWords('>', callAbove)]);
  return present([
    fact('Dosing weight', weightRule && weightRuleInWords(weightRule)),
    fact('Bolus rounding', bolusRounding !== null && `Nearest ${formatAmount(bolusRounding, 'units')}`),
    fact('Rate rounding', rateRounding !== null && `Nearest ${formatAmount(rateRounding, 'units/h')}`),
    fact('Bag', concentration !== null && formatAmount(concentration, 'units/mL')),
    fact(
      'Call prescriber',
      calls.length > 0 && `${LABS[labType].name} ${withLabUnit(calls.join(' or '), labType)}`,
    ),
  ]);
}

export function allFacts(protocol: Protocol): Fact[] {
  const basis = protocol.publication?.weightBasis ? ', published for actual weight' : '';
  return present([
    fact('Indication', protocol.indication),
    fact('Dosing', `${MODE_NAMES[protocol.dosingMode]}${basis}`),
    ...briefFacts(protocol),
    ...siteFacts(protocol),
    fact('Note', protocol.note),
  ]);
}

export const TABLE_CONVENTIONS =
  'A value between two printed rows takes the row with the lower values. After a hold, the recheck counts from the restart.';

export const CONFIRM_BANNER = "Confirm against your institution's protocol";
