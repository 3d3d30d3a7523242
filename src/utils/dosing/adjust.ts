import { present } from '../collections';
import { tierUnits } from '../protocol/amountUnits';
import type { Tier } from '../protocol/schema';
import { sourceOf } from '../protocol/source';
import { isPerKg, isWholeUnits } from '../units';
import { resultBounds } from '../wording/bounds';
import { basisOf, changedRate, inUnits, type Basis, type Order } from './arithmetic';
import { weightMethodOf, type WeightMethod } from './dosingWeight';
import { unresolved } from './findings';
import type { DoseRequest } from './input';
import { bolusFor, minutesAfter, rateFor, remarksOf } from './parts';
import { readBody } from './readBody';
import { labInWords, readLab } from './readLab';
import { readRate } from './readRate';
import type { Adjustment, Bolus, Notice, Refusal, StopOrder } from './result';
import { tierNotices } from './tierNotices';

type Matched = Omit<StopOrder, 'kind'>;

export function adjustWeightMethod(request: DoseRequest): WeightMethod {
  return weightMethodOf(
    request,
    [...tierUnits(request.protocol), request.input.currentRate.unit].some(isPerKg),
  );
}

export function bolusOrder(tier: Tier): Order {
  return { amount: tier.bolus, unit: tier.bolusUnit, cap: tier.bolusCap };
}

function startingMaxNotice(bolus: Bolus, tier: Tier, { protocol }: DoseRequest): Notice | false {
  const max = protocol.initialMaxBolus ?? Infinity;
  return (
    bolus.kind === 'give' &&
    tier.bolusCap === null &&
    bolus.units.gt(max) && { kind: 'aboveStartingMax', max }
  );
}

function applyTier(matched: Matched, basis: Basis, request: DoseRequest): Adjustment | Refusal {
  const { input, now } = request;
  const { tier } = matched;
  const { holdMinutes, recheckHours } = tier;
  const current = matched.currentRate.unitsPerHour;

  const candidate = tier.exception && current.gte(tier.exception.minCurrentRate) ? tier.exception : null;
  if (candidate && input.startedRecently === null)
    return { kind: 'question', withinHours: candidate.withinHours };
  const exception = input.startedRecently ? candidate : null;

  const bolus = bolusFor(bolusOrder(tier), basis, request);
  const changed = changedRate(current, (exception ?? tier).rateChange, tier.rateChangeUnit, basis);
  const rate = rateFor(changed.value, basis, request);
  const stops = changed.value.isZero();
  const notices = present<Notice>([
    stops && { kind: 'infusionStops' },
    ...matched.notices,
    startingMaxNotice(bolus.value, tier, request),
    candidate && { kind: 'exception', withinHours: candidate.withinHours, applies: exception !== null },
  ]);
  return {
    ...matched,
    kind: 'adjust',
    bolus: bolus.value,
    holdMinutes,
    restartAt: holdMinutes > 0 && !stops ? minutesAfter(now, holdMinutes) : null,
    rate: rate.value,
    change: changed.value.minus(current),
    recheckHours,
    // A recheck counts from the restart, and an infusion that stops has none.
    recheckAt:
      typeof recheckHours === 'number' && !stops ? minutesAfter(now, holdMinutes + recheckHours * 60) : null,
    ...remarksOf(
      [{ ...matched, notices }, bolus, changed, rate],
      tierUnits({ tiers: [tier] }),
      basis,
      request,
    ),
  };
}

/** What to do about a lab value, with its source, or the reasons why there is no answer. */
export function calculateAdjustment(request: DoseRequest): Adjustment | StopOrder | Refusal {
  const { protocol, input, now } = request;
  const weighed = readBody(request, adjustWeightMethod(request));
  const { value: body = null, working = [], notices = [] } = weighed.value ?? {};
  const basis = basisOf(request, body && body.dosingWeightKg);
  const running = readRate(input.currentRate, basis);
  const tested = readLab(request);

  const others = [...weighed.findings, ...running.findings];
  if (tested === 'noTier') return { kind: 'noTier', findings: others };
  const findings = unresolved([...others, ...tested.findings], input.confirmed);
  if (findings.length > 0 || !running.value || !tested.value) return { kind: 'withheld', findings };

  const { lab, tier, zone } = tested.value;
  const { typed, typedUnit } = running.value;
  const matched: Matched = {
    source: sourceOf(protocol),
    labType: protocol.labType,
    body,
    lab,
    currentRate: running.value,
    tier,
    zone,
    countedFrom: now,
    working: present([
      ...working,
      !isWholeUnits(typedUnit) && {
        label: 'Current rate, units/h',
        text: inUnits(typed, typedUnit, basis).sum,
      },
      { label: 'Row', text: `${labInWords(lab, protocol.labType)} takes the row “${resultBounds(tier)}”` },
    ]),
    notices: [...tierNotices(protocol, tested.value, lab), ...notices],
  };
  if (tier.stopAndCall) return { ...matched, kind: 'stop', ...remarksOf([matched], [], basis, request) };
  return applyTier(matched, basis, request);
}
