import { LAB_VALUE } from '../limits';
import type { Protocol, Tier } from '../protocol/schema';
import { endOf, startOf, zonesOf, type Zone } from '../protocol/tiers';
import type { LabReading } from './result';

export interface TierMatch {
  tier: Tier;
  zone: Zone;
  /** The next row, where the value lies between the two as they are printed. */
  shortOf: Tier | null;
}

/** A place on the lab's scale: at a value (0), just below it (-1) or just above it (1). */
type Point = readonly [value: number, side: number];

function reaches([value, side]: Point, [otherValue, otherSide]: Point): boolean {
  return (value - otherValue || side - otherSide) >= 0;
}

function firstPoint(tier: Tier): Point {
  return [startOf(tier), tier.lowerExclusive ? 1 : 0];
}

function lastPrintedPoint(tier: Tier): Point {
  return [endOf(tier), tier.upperExclusive ? -1 : 0];
}

/** A tier runs until the next one starts. Below the table this gives -1, and above it the tier count. */
function positionOf(point: Point, tiers: Tier[]): number {
  if (tiers.every((tier) => !reaches(lastPrintedPoint(tier), point))) return tiers.length;
  return tiers.filter((tier) => reaches(point, firstPoint(tier))).length - 1;
}

/** The lowest and the highest of the values that a reading stands for. */
function extremesOf({ sign, value }: LabReading, { labType }: Protocol): [Point, Point] {
  const stated = value.toNumber();
  const bottom: Point = [LAB_VALUE[labType].accepted.min, 0];
  const top: Point = [Number.MAX_VALUE, 0];
  const downFrom = (point: Point): [Point, Point] => [reaches(point, bottom) ? bottom : point, point];
  const extremes: Record<LabReading['sign'], [Point, Point]> = {
    '=': [
      [stated, 0],
      [stated, 0],
    ],
    '<': downFrom([stated, -1]),
    '≤': downFrom([stated, 0]),
    '>': [[stated, 1], top],
    '≥': [[stated, 0], top],
  };
  return extremes[sign];
}

export function matchTier(protocol: Protocol, reading: LabReading): TierMatch | 'none' | 'several' {
  const { tiers } = protocol;
  const [lowest, highest] = extremesOf(reading, protocol);
  const position = positionOf(lowest, tiers);
  if (position !== positionOf(highest, tiers)) return 'several';
  const tier = tiers[position];
  if (tier === undefined) return 'none';
  const printedInRow = reaches(lastPrintedPoint(tier), highest);
  // Validation gives every tier a zone, and a tier that falls short of a matched value a successor.
  return { tier, zone: zonesOf(protocol)[position]!, shortOf: printedInRow ? null : tiers[position + 1]! };
}
