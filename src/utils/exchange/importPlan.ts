import { withSuffix } from '../protocol/names';
import type { Protocol } from '../protocol/schema';
import { changesBetween, type Change } from './changes';

export type Arrival =
  | { kind: 'new' | 'same'; protocol: Protocol }
  | { kind: 'changed'; protocol: Protocol; stored: Protocol; changes: Change[]; isOlder: boolean };

export type Resolution = 'replace' | 'keepBoth';

export function planImport(incoming: Protocol[], stored: readonly Protocol[]): Arrival[] {
  const byId = new Map(stored.map((protocol) => [protocol.id, protocol]));
  const arrivals = incoming.map((protocol): Arrival => {
    const here = byId.get(protocol.id);
    if (!here) return { kind: 'new', protocol };
    const changes = changesBetween(here, protocol);
    if (changes.length === 0) return { kind: 'same', protocol };
    const isOlder = Date.parse(protocol.updatedAt) < Date.parse(here.updatedAt);
    return { kind: 'changed', protocol, stored: here, changes, isOlder };
  });
  // Those that need a decision come first.
  return (['changed', 'new', 'same'] as const).flatMap((kind) =>
    arrivals.filter((arrival) => arrival.kind === kind),
  );
}

/** What to store. Nothing is replaced unless the user chose that. */
export function protocolsToStore(
  arrivals: Arrival[],
  resolutions: Record<string, Resolution>,
  newId: () => string,
): Protocol[] {
  return arrivals.flatMap(({ kind, protocol }) => {
    if (kind === 'same') return [];
    if (kind === 'new' || resolutions[protocol.id] === 'replace') return [protocol];
    return [{ ...protocol, id: newId(), name: withSuffix(protocol.name, '(imported)') }];
  });
}
