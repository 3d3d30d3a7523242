// The units that a protocol really uses. The unit beside an amount of 0 means nothing.
import { present } from '../collections';
import type { AmountUnit } from '../units';
import type { Protocol } from './schema';

export function startUnits(protocol: Protocol): AmountUnit[] {
  return present<AmountUnit>([
    Boolean(protocol.initialBolus) && protocol.initialBolusUnit,
    protocol.initialInfusion !== 0 && protocol.initialInfusionUnit,
  ]);
}

export function tierUnits(protocol: Pick<Protocol, 'tiers'>): AmountUnit[] {
  return protocol.tiers.flatMap((tier) =>
    present<AmountUnit>([tier.bolus !== 0 && tier.bolusUnit, tier.rateChange !== 0 && tier.rateChangeUnit]),
  );
}
