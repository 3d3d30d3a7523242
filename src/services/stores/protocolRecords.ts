// One versioned record for each custom protocol, so that a damaged one takes no other with it.
import { parseJson } from '../../utils/json';
import { formatOf, nameIn, readRecord, recordOf } from '../../utils/protocol/record';
import { FORMAT_VERSION, type Protocol } from '../../utils/protocol/schema';
import type { KeyValueStorage } from '../appServices';
import { protocolKey } from './keys';

/** A record that is kept and reported, but never dosed from. */
export interface UnreadableRecord {
  key: string;
  name: string | null;
  cause: 'damaged' | 'newer';
}

export interface Records {
  custom: Protocol[];
  unreadable: UnreadableRecord[];
}

export async function readRecords(storage: KeyValueStorage, keys: readonly string[]): Promise<Records> {
  const records: Records = { custom: [], unreadable: [] };
  for (const [key, text] of await storage.multiGet(keys)) {
    if (text === null) continue;
    const json = parseJson(text);
    const format = formatOf(json);
    const read = format === 'current' ? readRecord(json) : null;
    if (read?.ok && protocolKey(read.value.id) === key) records.custom.push(read.value);
    else
      records.unreadable.push({ key, name: nameIn(json), cause: format === 'newer' ? 'newer' : 'damaged' });
  }
  return records;
}

/** Writes all of the protocols or none: only Android's multiSet is a transaction. */
export async function writeRecords(storage: KeyValueStorage, protocols: Protocol[]): Promise<void> {
  const pairs = protocols.map((protocol): [string, string] => [
    protocolKey(protocol.id),
    JSON.stringify({ formatVersion: FORMAT_VERSION, ...recordOf(protocol) }),
  ]);
  const before = await storage.multiGet(pairs.map(([key]) => key));
  try {
    await storage.multiSet(pairs);
  } catch (error) {
    const added = before.filter(([, text]) => text === null).map(([key]) => key);
    const replaced = before.flatMap(([key, text]): [string, string][] =>
      text === null ? [] : [[key, text]],
    );
    if (added.length > 0) await storage.multiRemove(added);
    if (replaced.length > 0) await storage.multiSet(replaced);
    throw error;
  }
}
