// A result as steps in the order of doing. The card draws them and the screen reader says them.
import { present } from '../collections';
import { labInWords } from '../dosing/readLab';
import type { Adjustment, Body, Bolus, CalcResult, Rate, StartingDose } from '../dosing/result';
import { capitalize, formatAmount, formatClock, formatNumber, formatRounded, formatWeight } from '../format';
import { LABS } from '../labs';
import { memoize } from '../memoize';
import { CM_PER } from '../units';
import { noticeText, SEVERITY } from './notices';
import { sourceTag } from './source';
import { changeInWords, recheckInWords, STOP_AND_CALL } from './tiers';

export type Step =
  | {
      kind: 'figure';
      id: 'bolus' | 'hold' | 'rate';
      label: string;
      amount: string;
      unit: string;
      capApplied: boolean;
      details: string[];
    }
  | { kind: 'line'; id: 'no-bolus' | 'no-rate' | 'recheck'; label: string; text: string }
  | { kind: 'stop'; id: 'stop'; label: string; text: string };

type Figure = Extract<Step, { kind: 'figure' }>;

function bolusStep(bolus: Bolus, whenNone: string = 'None'): Step {
  const label = 'Bolus';
  if (bolus.kind !== 'give') {
    return {
      kind: 'line',
      id: 'no-bolus',
      label,
      text: bolus.kind === 'none' ? whenNone : 'Omitted (no boluses)',
    };
  }
  const { units, capApplied } = bolus;
  return {
    kind: 'figure',
    id: 'bolus',
    label,
    amount: formatNumber(units),
    unit: 'units',
    capApplied,
    details: [],
  };
}

function rateStep(label: string, { unitsPerHour, unitsPerKgHour, pump }: Rate, lead: string = ''): Figure {
  const equivalents = present([
    unitsPerKgHour && formatAmount(unitsPerKgHour, 'units/kg/h'),
    pump && `${formatAmount(pump.mlPerHour, 'mL/h')} at ${formatAmount(pump.concentration, 'units/mL')}`,
  ]);
  const details = present([lead, equivalents.join(' · ')]);
  const amount = formatNumber(unitsPerHour);
  return { kind: 'figure', id: 'rate', label, amount, unit: 'units/h', capApplied: false, details };
}

function recheckStep(label: string, result: StartingDose | Adjustment, afterHold: boolean): Step {
  const { recheckHours, recheckAt, countedFrom } = result;
  if (recheckHours === null) return { kind: 'line', id: 'recheck', label, text: 'Not set by this protocol' };
  const interval =
    afterHold && recheckHours !== 'nextMorning'
      ? `${formatAmount(recheckHours, 'h')} after restart`
      : capitalize(recheckInWords(recheckHours));
  const text = recheckAt === null ? interval : `${interval}, at ${formatClock(recheckAt, countedFrom)}`;
  return { kind: 'line', id: 'recheck', label, text };
}

function startSteps(result: StartingDose): Step[] {
  return [
    bolusStep(result.bolus),
    result.rate
      ? { ...rateStep('Infusion', result.rate), capApplied: result.rateCapApplied }
      : { kind: 'line', id: 'no-rate', label: 'Infusion', text: 'Not set by this protocol' },
    recheckStep(`First ${LABS[result.labType].name}`, result, false),
  ];
}

function adjustmentSteps(result: Adjustment): Step[] {
  const { holdMinutes, restartAt, change, currentRate } = result;
  const hold: Figure = {
    kind: 'figure',
    id: 'hold',
    label: 'Hold the infusion',
    amount: formatNumber(holdMinutes),
    unit: 'min',
    capApplied: false,
    details: [
      restartAt === null
        ? 'No restart, no bolus'
        : `Restart at ${formatClock(restartAt, result.countedFrom)}, no bolus`,
    ],
  };
  // Some sheets leave a bolus to the order, and say so only in the row's note.
  const noteMayOrderBolus = result.zone === 'below' && result.tier.note !== '';
  const move = capitalize(changeInWords(change.toNumber(), 'units/h'));
  return [
    holdMinutes > 0
      ? hold
      : bolusStep(result.bolus, noteMayOrderBolus ? 'None listed; see the note' : undefined),
    change.isZero()
      ? rateStep('Keep the rate', result.rate, move)
      : rateStep(
          restartAt === null ? 'New rate' : 'New rate, after the hold',
          result.rate,
          `${move} from ${formatAmount(currentRate.unitsPerHour, 'units/h')}`,
        ),
    recheckStep(`Recheck ${LABS[result.labType].name}`, result, restartAt !== null),
  ];
}

export const stepsOf = memoize((result: CalcResult): Step[] => {
  if (result.kind === 'start') return startSteps(result);
  if (result.kind === 'adjust') return adjustmentSteps(result);
  return [{ kind: 'stop', id: 'stop', label: STOP_AND_CALL, text: 'The prescriber decides what follows' }];
});

function bodyInWords({ actualKg, dosingWeightKg, basis, stature }: Body): string[] {
  // Pounds come from the unrounded weight, so that 176 lb is repeated as 176 lb.
  const actual = formatWeight(actualKg);
  if (basis === 'unused') return [`${actual}, not used for this dose`];
  const height =
    stature &&
    `${formatRounded(stature.heightCm, 0.1)} cm (${formatRounded(stature.heightCm.div(CM_PER.in), 0.1)} in)`;
  return present([
    `Dosing weight ${basis === 'actual' ? actual : formatWeight(dosingWeightKg)}, ${basis}`,
    basis !== 'actual' && `Actual weight ${actual}`,
    stature && `Height ${height}, ${stature.sex}`,
  ]);
}

export function hasClockTimes(result: CalcResult): boolean {
  return (
    ('recheckAt' in result && result.recheckAt !== null) ||
    ('restartAt' in result && result.restartAt !== null)
  );
}

/** The weight, rate and time that a result was worked from. The lab value heads the card. */
export function inputsInWords(result: CalcResult): string[] {
  const rate = result.kind !== 'start' && result.currentRate;
  // An adjustment's steps already state a rate that was typed in units/h.
  const rateIsStated = result.kind === 'adjust' && result.currentRate.typedUnit === 'units/h';
  return present([
    ...(result.body ? bodyInWords(result.body) : []),
    rate && !rateIsStated && `Current rate ${formatAmount(rate.typed, rate.typedUnit)}`,
    hasClockTimes(result) && `Times count from ${formatClock(result.countedFrom)}`,
  ]);
}

export function spokenResult(result: CalcResult): string {
  const steps = stepsOf(result).map((step) =>
    step.kind === 'figure'
      ? present([`${step.label} ${step.amount} ${step.unit}`, step.capApplied && 'cap applied']).join(', ')
      : `${step.label}: ${step.text}`,
  );
  const warnings = result.notices
    .filter((notice) => SEVERITY[notice.kind] !== 'info')
    .map((notice) => noticeText(notice, result.labType));
  return present([
    result.kind !== 'start' && `${labInWords(result.lab, result.labType)}.`,
    `${steps.join('. ').replaceAll('units/h', 'units per hour')}.`,
    ...warnings,
    `Source: ${result.source.protocolName}, ${sourceTag(result.source)}.`,
  ]).join(' ');
}
