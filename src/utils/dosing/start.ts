import { startUnits } from '../protocol/amountUnits';
import { sourceOf } from '../protocol/source';
import type { Protocol } from '../protocol/schema';
import { isPerKg } from '../units';
import { basisOf, cappedDose, type Order } from './arithmetic';
import { weightMethodOf, type WeightMethod } from './dosingWeight';
import { unresolved } from './findings';
import type { DoseRequest } from './input';
import { bolusFor, minutesAfter, rateFor, remarksOf } from './parts';
import { readBody } from './readBody';
import type { Refusal, StartingDose } from './result';

export function startWeightMethod(request: DoseRequest): WeightMethod {
  return weightMethodOf(request, startUnits(request.protocol).some(isPerKg));
}

export function startOrders(protocol: Protocol): { bolus: Order; rate: Order } {
  return {
    bolus: {
      amount: protocol.initialBolus ?? 0,
      unit: protocol.initialBolusUnit,
      cap: protocol.initialMaxBolus,
    },
    rate: {
      amount: protocol.initialInfusion,
      unit: protocol.initialInfusionUnit,
      cap: protocol.initialMaxInfusion,
    },
  };
}

/** The starting dose with its source, or the reasons why there is none. */
export function calculateStart(request: DoseRequest): StartingDose | Refusal {
  const { protocol, input, now } = request;
  const weighed = readBody(request, startWeightMethod(request));
  const findings = unresolved(weighed.findings, input.confirmed);
  if (findings.length > 0) return { kind: 'withheld', findings };

  const body = weighed.value && weighed.value.value;
  const basis = basisOf(request, body && body.dosingWeightKg);
  const orders = startOrders(protocol);
  const bolus = bolusFor(orders.bolus, basis, request);
  const infusion = orders.rate.amount === 0 ? null : cappedDose(orders.rate, 'rate', basis);
  const rate = infusion && rateFor(infusion.value.units, basis, request);
  const hours = protocol.firstCheckHours;
  return {
    kind: 'start',
    source: sourceOf(protocol),
    labType: protocol.labType,
    body,
    bolus: bolus.value,
    rate: rate && rate.value,
    rateCapApplied: infusion !== null && infusion.value.capApplied,
    countedFrom: now,
    recheckHours: hours,
    recheckAt: hours === null ? null : minutesAfter(now, hours * 60),
    ...remarksOf([weighed.value, bolus, infusion, rate], startUnits(protocol), basis, request),
  };
}
