import { protocolIssues, type Issue } from '../protocol/issues';
import type { Protocol, WeightRule } from '../protocol/schema';
import { validateProtocol } from '../protocol/validate';
import { layoutIssues } from '../protocol/validateTiers';
import { FIELD_LABELS, TIER_FIELD_LABELS } from '../wording/fields';
import type { Draft, DraftText } from './draft';
import { FieldReader } from './fieldReader';
import { hasReadableBounds, readTierDraft, sortedTiers } from './readTierDraft';

export interface DraftReading {
  /** Fit to save or dose from only when there are no issues. */
  protocol: Protocol;
  /** One for each field at fault, in the order of the form. */
  issues: Issue[];
}

const FIELD_ORDER = Object.keys(FIELD_LABELS);
const TIER_FIELD_ORDER = Object.keys(TIER_FIELD_LABELS);

function readWeightRule(draft: Draft, read: FieldReader<DraftText>): WeightRule | null {
  if (draft.weightRule === 'none') return null;
  if (draft.weightRule === 'cap') return { kind: 'cap', maxKg: read.figure('weightCapKg') };
  return {
    kind: 'adjusted',
    factor: read.figure('adjustmentFactor'),
    thresholdPercent: read.figure('adjustmentThreshold'),
  };
}

function inFormOrder(issues: Issue[], protocol: Protocol): Issue[] {
  const firstAt = (tierId: string | null, field: string): Issue[] =>
    issues.filter((issue) => issue.tierId === tierId && issue.field === field).slice(0, 1);
  const inTiers = protocol.tiers.flatMap((tier) =>
    TIER_FIELD_ORDER.flatMap((field) => firstAt(tier.id, field)),
  );
  return FIELD_ORDER.flatMap((field) => [...(field === 'tiers' ? inTiers : []), ...firstAt(null, field)]);
}

export function readDraft(draft: Draft, now: number): DraftReading {
  const read = new FieldReader<DraftText>(draft);
  const tiers = sortedTiers(draft.tiers).map(readTierDraft);
  const protocol: Protocol = {
    id: draft.id,
    builtIn: false,
    name: draft.name.trim(),
    indication: draft.indication.trim(),
    labType: draft.labType,
    dosingMode: draft.dosingMode,
    rangeLow: read.bound('rangeLow'),
    rangeHigh: read.bound('rangeHigh'),
    initialBolus: read.optionalFigure('initialBolus', draft.initialBolusUnit),
    initialBolusUnit: draft.initialBolusUnit,
    initialMaxBolus: read.optionalFigure('initialMaxBolus', 'units'),
    initialInfusion: read.figure('initialInfusion', draft.initialInfusionUnit),
    initialInfusionUnit: draft.initialInfusionUnit,
    initialMaxInfusion: read.optionalFigure('initialMaxInfusion', 'units/h'),
    firstCheckHours: read.optionalFigure('firstCheckHours'),
    bolusRounding: read.optionalFigure('bolusRounding', 'units'),
    rateRounding: read.optionalFigure('rateRounding', 'units/h'),
    concentration: read.optionalFigure('concentration', 'units'),
    weightRule: readWeightRule(draft, read),
    callBelow: read.optionalBound('callBelow'),
    callAbove: read.optionalBound('callAbove'),
    note: draft.note.trim(),
    sourceCitation: draft.sourceCitation.trim(),
    copiedFromId: draft.copiedFromId,
    copiedFromName: draft.copiedFromName,
    updatedAt: new Date(now).toISOString(),
    tiers: tiers.map((reading) => reading.tier),
  };
  const issues = [
    ...protocolIssues({
      ...read.problems,
      // Saving now would store the old tiers under an author who is looking at the new ones.
      tiers: draft.pasted?.trim()
        ? 'The pasted table is not in use yet. Use it or cancel it first.'
        : tiers.length === 0 && !draft.startOnly && 'Add the sheet’s tiers, or tick “Starting dose only”.',
    }),
    ...tiers.flatMap((reading) => reading.issues),
    ...validateProtocol(protocol),
  ];
  return { protocol, issues: inFormOrder(issues, protocol) };
}

/** What is worth showing before Save: paste flags, and gaps and overlaps unless a tier is being typed. */
export function earlyIssues(
  draft: Draft,
  { protocol, issues }: DraftReading,
  openTierId: string | null,
): Issue[] {
  const placed = { ...protocol, tiers: protocol.tiers.filter(hasReadableBounds) };
  const isFlag = ({ tierId, field }: Issue): boolean =>
    draft.tiers.some((tier) => tier.id === tierId && field in tier.unread);
  return [...issues.filter(isFlag), ...(openTierId === null || draft.rangeLink ? layoutIssues(placed) : [])];
}
