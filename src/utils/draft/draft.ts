// A protocol while it is edited: every figure is the text that was typed.
import { decimal } from '../decimal';
import type { LabType } from '../labs';
import type { ProtocolField, TierField } from '../protocol/issues';
import { withSuffix } from '../protocol/names';
import { MODE_UNITS, type DosingMode, type Protocol, type Tier } from '../protocol/schema';
import type { BolusUnit, RateUnit } from '../units';

export type TierAction = 'increase' | 'none' | 'decrease' | 'stop';
export type TierText = Exclude<TierField, 'action'>;
export type DraftText = Exclude<ProtocolField, 'tiers'>;

export interface TierDraft extends Record<TierText, string> {
  id: string;
  lowerExclusive: boolean;
  upperExclusive: boolean;
  action: TierAction | null;
  bolusUnit: BolusUnit;
  rateChangeUnit: RateUnit;
  nextMorning: boolean;
  callPrescriber: boolean;
  /** The original text of pasted cells that were not understood. Each blocks Save. */
  unread: Partial<Record<TierField, string>>;
  /** The same cells, kept in view after their flags are settled. */
  sheetWords: Partial<Record<TierField, string>>;
}

/** A neighbour of the no-change tier, and how far its adjoining bound stands from the range. */
export interface Neighbour {
  id: string;
  offset: string;
}

export interface RangeLink {
  tierId: string;
  below: Neighbour | null;
  above: Neighbour | null;
}

export interface Draft
  extends Record<DraftText, string>, Pick<Protocol, 'id' | 'copiedFromId' | 'copiedFromName'> {
  labType: LabType;
  dosingMode: DosingMode;
  initialBolusUnit: BolusUnit;
  initialInfusionUnit: RateUnit;
  weightRule: 'none' | 'cap' | 'adjusted';
  tiers: TierDraft[];
  /** Text under review in the paste panel, or null while the panel is closed. */
  pasted: string | null;
  /** The author's word that having no tiers is meant. */
  startOnly: boolean;
  /** Settled at the first edit of the range, so that half-typed values neither make nor break the tie. */
  rangeLink: RangeLink | false | null;
}

function textOf(figure: number | null | undefined): string {
  return figure ? decimal(figure).abs().toFixed() : '';
}

function actionOf({ stopAndCall, rateChange }: Tier): TierAction {
  if (stopAndCall) return 'stop';
  if (rateChange === 0) return 'none';
  return rateChange > 0 ? 'increase' : 'decrease';
}

/** The draft of a tier, or a blank one. */
export function tierDraftOf(id: string, mode: DosingMode, tier?: Tier): TierDraft {
  const recheck = tier?.recheckHours;
  return {
    id,
    lower: tier?.lower ?? '',
    lowerExclusive: tier?.lowerExclusive ?? false,
    upper: tier?.upper ?? '',
    upperExclusive: tier?.upperExclusive ?? false,
    action: tier ? actionOf(tier) : null,
    rateChange: textOf(tier?.rateChange),
    rateChangeUnit: tier?.rateChangeUnit ?? MODE_UNITS[mode].rate,
    bolus: textOf(tier?.bolus),
    bolusUnit: tier?.bolusUnit ?? MODE_UNITS[mode].bolus,
    bolusCap: textOf(tier?.bolusCap),
    holdMinutes: textOf(tier?.holdMinutes),
    recheckHours: recheck === 'nextMorning' ? '' : textOf(recheck),
    nextMorning: recheck === 'nextMorning',
    callPrescriber: tier?.callPrescriber ?? false,
    note: tier?.note ?? '',
    exceptionHours: textOf(tier?.exception?.withinHours),
    exceptionRate: textOf(tier?.exception?.minCurrentRate),
    exceptionChange: textOf(tier?.exception?.rateChange),
    unread: {},
    sheetWords: {},
  };
}

/** The draft of a protocol, or a blank one. */
export function draftOf(id: string, protocol?: Protocol): Draft {
  const mode = protocol?.dosingMode ?? 'weight';
  const rule = protocol?.weightRule;
  const adjusted = rule?.kind === 'adjusted' ? rule : null;
  return {
    id,
    name: protocol?.name ?? '',
    indication: protocol?.indication ?? '',
    labType: protocol?.labType ?? 'aPTT',
    dosingMode: mode,
    rangeLow: protocol?.rangeLow ?? '',
    rangeHigh: protocol?.rangeHigh ?? '',
    initialBolus: textOf(protocol?.initialBolus),
    initialBolusUnit: protocol?.initialBolusUnit ?? MODE_UNITS[mode].bolus,
    initialMaxBolus: textOf(protocol?.initialMaxBolus),
    initialInfusion: protocol ? decimal(protocol.initialInfusion).toFixed() : '',
    initialInfusionUnit: protocol?.initialInfusionUnit ?? MODE_UNITS[mode].rate,
    initialMaxInfusion: textOf(protocol?.initialMaxInfusion),
    firstCheckHours: textOf(protocol?.firstCheckHours),
    bolusRounding: textOf(protocol?.bolusRounding),
    rateRounding: textOf(protocol?.rateRounding),
    concentration: textOf(protocol?.concentration),
    weightRule: rule?.kind ?? 'none',
    weightCapKg: rule?.kind === 'cap' ? textOf(rule.maxKg) : '',
    adjustmentFactor: textOf(adjusted?.factor),
    adjustmentThreshold: textOf(adjusted?.thresholdPercent),
    callBelow: protocol?.callBelow ?? '',
    callAbove: protocol?.callAbove ?? '',
    note: protocol?.note ?? '',
    sourceCitation: protocol?.sourceCitation ?? '',
    copiedFromId: protocol?.copiedFromId ?? null,
    copiedFromName: protocol?.copiedFromName ?? null,
    tiers: protocol?.tiers.map((tier) => tierDraftOf(tier.id, mode, tier)) ?? [],
    startOnly: protocol?.tiers.length === 0,
    pasted: null,
    rangeLink: null,
  };
}

export function copyDraftOf(id: string, original: Protocol): Draft {
  const { publication, name } = original;
  return {
    ...draftOf(id, original),
    name: withSuffix(name, '(copy)'),
    copiedFromId: original.id,
    copiedFromName: publication ? `${name} (${publication.tag})` : name,
    // The journal stands behind its own figures only.
    sourceCitation: publication ? '' : original.sourceCitation,
  };
}
