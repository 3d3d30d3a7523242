// The geometry of the range strip. Every position is a fraction of its width.
import type { Protocol } from './schema';
import { endOf, seamBetween, startOf, targetIndex, zonesOf, type Zone } from './tiers';

export interface Stretch {
  from: number;
  to: number;
}

export interface Strip {
  /** `rise` runs from 0 at the target to 1 at the tier furthest from it. */
  bars: (Stretch & { id: string; zone: Zone | null; rise: number })[];
  faults: (Stretch & { id: string; kind: 'gap' | 'overlap' })[];
  target: Stretch | null;
  place: (value: number) => number;
}

/** The share of the printed span that an open-ended tier is drawn with. */
const OPEN_END = 0.22;

export function stripOf(protocol: Protocol): Strip {
  const { tiers, labType } = protocol;
  const [low, high] = [Number(protocol.rangeLow), Number(protocol.rangeHigh)];
  const marks = [low, high, ...tiers.flatMap((tier) => [startOf(tier), endOf(tier)])].filter(Number.isFinite);
  const margin = (Math.max(...marks) - Math.min(...marks) || 1) * OPEN_END;
  const [left, right] = [Math.min(...marks) - margin, Math.max(...marks) + margin];
  const place = (value: number): number => Math.min(1, Math.max(0, (value - left) / (right - left)));

  const zones = zonesOf(protocol);
  const centre = Math.max(0, targetIndex(protocol));
  const furthest = Math.max(1, centre, tiers.length - 1 - centre);
  const faults: Strip['faults'] = [];
  const bars = tiers.map((tier, index) => {
    const next = tiers[index + 1];
    const seam = next && seamBetween(tier, next, labType);
    if (next && seam === 'gap')
      faults.push({ id: tier.id, kind: seam, from: place(endOf(tier)), to: place(startOf(next)) });
    if (next && seam === 'overlap') {
      faults.push({
        id: tier.id,
        kind: seam,
        from: place(startOf(next)),
        to: place(Math.min(endOf(tier), endOf(next))),
      });
    }
    return {
      id: tier.id,
      zone: zones[index] ?? null,
      rise: Math.abs(index - centre) / furthest,
      from: place(startOf(tier)),
      to: place(next && seam === 'joined' ? startOf(next) : endOf(tier)),
    };
  });
  return { bars, faults, place, target: low < high ? { from: place(low), to: place(high) } : null };
}
