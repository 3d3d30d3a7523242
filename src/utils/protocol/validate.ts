import * as limits from '../limits';
import { startUnits, tierUnits } from './amountUnits';
import { checkAmount, checkBound, checkCap, checkLength, checkSpan, checkWhole } from './checks';
import { protocolIssues, type Issue } from './issues';
import type { Protocol, WeightRule } from './schema';
import { validateTiers } from './validateTiers';

function basicIssues({ name, labType, rangeLow, rangeHigh }: Protocol): Issue[] {
  return protocolIssues({
    name: name.trim() === '' ? 'Enter a name.' : checkLength(name, limits.NAME_CHARACTERS),
    rangeLow: checkBound(rangeLow, labType),
    rangeHigh:
      checkBound(rangeHigh, labType) ||
      (Number(rangeLow) >= Number(rangeHigh) && 'The high end must be above the low end.'),
  });
}

function startIssues(protocol: Protocol): Issue[] {
  const { initialInfusion: rate, concentration } = protocol;
  const bolus = protocol.initialBolus ?? 0;
  return protocolIssues({
    initialBolus: checkAmount(bolus, protocol.initialBolusUnit, limits.BOLUS, null),
    initialInfusion: checkAmount(rate, protocol.initialInfusionUnit, limits.STARTING_RATE, concentration),
    initialMaxBolus: checkCap(protocol.initialMaxBolus, bolus, limits.BOLUS, 'units'),
    initialMaxInfusion: checkCap(protocol.initialMaxInfusion, rate, limits.STARTING_RATE, 'units/h'),
    firstCheckHours: checkSpan(protocol.firstCheckHours, limits.RECHECK_HOURS, 'h'),
  });
}

function instructionIssues(protocol: Protocol): Issue[] {
  const { labType, callBelow, callAbove } = protocol;
  const inRange = 'This would call for a result that is in range.';
  return protocolIssues({
    indication: checkLength(protocol.indication, limits.NAME_CHARACTERS),
    sourceCitation: checkLength(protocol.sourceCitation, limits.NOTE_CHARACTERS),
    note: checkLength(protocol.note, limits.NOTE_CHARACTERS),
    callBelow: checkBound(callBelow, labType) || (Number(callBelow) > Number(protocol.rangeLow) && inRange),
    callAbove:
      checkBound(callAbove, labType) ||
      (Number(callAbove ?? Infinity) < Number(protocol.rangeHigh) && inRange),
  });
}

function pumpIssues(protocol: Protocol): Issue[] {
  const usesMillilitres = [...startUnits(protocol), ...tierUnits(protocol)].includes('mL/h');
  return protocolIssues({
    bolusRounding: checkWhole(protocol.bolusRounding, limits.BOLUS_ROUNDING, 'units'),
    rateRounding: checkWhole(protocol.rateRounding, limits.RATE_ROUNDING, 'units/h'),
    concentration:
      usesMillilitres && protocol.concentration === null
        ? 'Amounts in mL/h need the concentration that the sheet was written for.'
        : checkSpan(protocol.concentration, limits.CONCENTRATION, 'units/mL'),
  });
}

function weightRuleIssues(rule: WeightRule | null): Issue[] {
  if (rule === null) return [];
  if (rule.kind === 'cap')
    return protocolIssues({ weightCapKg: checkSpan(rule.maxKg, limits.WEIGHT_CAP_KG, 'kg') });
  return protocolIssues({
    adjustmentFactor: checkSpan(rule.factor, limits.ADJUSTMENT_FACTOR, ''),
    adjustmentThreshold: checkSpan(rule.thresholdPercent, limits.ADJUSTMENT_THRESHOLD_PERCENT, '%'),
  });
}

/** Every reason why a protocol may not be dosed from. Built-in, stored, typed and imported ones all pass here. */
export function validateProtocol(protocol: Protocol): Issue[] {
  return [
    ...basicIssues(protocol),
    ...startIssues(protocol),
    ...validateTiers(protocol),
    ...instructionIssues(protocol),
    ...pumpIssues(protocol),
    ...weightRuleIssues(protocol.weightRule),
  ];
}
