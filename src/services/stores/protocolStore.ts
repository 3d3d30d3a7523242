import { createStore, type StoreApi } from 'zustand';
import { fail, succeed, type Attempt } from '../../utils/attempt';
import { MAX_PROTOCOLS } from '../../utils/limits';
import type { Protocol } from '../../utils/protocol/schema';
import type { AppServices } from '../appServices';
import { BUILT_INS } from '../builtIns';
import { PROTOCOL_KEY_PREFIX, protocolKey } from './keys';
import { readRecords, writeRecords, type Records } from './protocolRecords';

export interface ProtocolState extends Records {
  status: 'loading' | 'ready' | 'failed';
  /** Reads the default protocol alone, so that start-up does not grow with the library. */
  loadOne: (id: string) => Promise<void>;
  loadAll: () => Promise<void>;
  save: (protocols: Protocol[]) => Promise<Attempt>;
  removeRecord: (key: string) => Promise<Attempt>;
}

export type ProtocolStore = StoreApi<ProtocolState>;

/** Few enough to be checked between two frames. */
const RECORDS_PER_TURN = 10;

export function findProtocol(
  { custom }: Pick<Records, 'custom'>,
  id: string | null | undefined,
): Protocol | null {
  const hasId = (protocol: Protocol): boolean => protocol.id === id;
  return BUILT_INS.find(hasId) ?? custom.find(hasId) ?? null;
}

export function createProtocolStore({ storage, newId }: AppServices): ProtocolStore {
  // Loads and writes take turns, so none works from a list that another is changing.
  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<T>(task: () => Promise<T>, onError: () => T): Promise<T> {
    const done = queue.then(task).catch(onError);
    queue = done;
    return done;
  }

  return createStore<ProtocolState>((set, get) => {
    const markFailed = (): void => set({ status: 'failed' });

    async function readAll(): Promise<void> {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PROTOCOL_KEY_PREFIX));
      const batches: Records[] = [];
      for (let start = 0; start < keys.length; start += RECORDS_PER_TURN) {
        if (start > 0) await new Promise((resolve) => setTimeout(resolve));
        batches.push(await readRecords(storage, keys.slice(start, start + RECORDS_PER_TURN)));
      }
      set({
        status: 'ready',
        custom: batches.flatMap((batch) => batch.custom),
        unreadable: batches.flatMap((batch) => batch.unreadable),
      });
    }

    async function write(protocols: Protocol[]): Promise<Attempt> {
      if (get().status !== 'ready') await readAll();
      const kept = new Set(get().unreadable.map((record) => record.key));
      // An unreadable record is never written over, even by a file with its id.
      const saved = protocols.map((protocol) =>
        kept.has(protocolKey(protocol.id)) ? { ...protocol, id: newId() } : protocol,
      );
      const ids = new Set(saved.map((protocol) => protocol.id));
      const custom = [...get().custom.filter((protocol) => !ids.has(protocol.id)), ...saved];
      if (custom.length > MAX_PROTOCOLS) {
        return fail(
          `Nothing was saved: Tierline holds at most ${MAX_PROTOCOLS} custom protocols. Delete some first.`,
        );
      }
      await writeRecords(storage, saved);
      set({ custom });
      return succeed(undefined);
    }

    async function remove(key: string): Promise<Attempt> {
      await storage.multiRemove([key]);
      set(({ custom, unreadable }) => ({
        custom: custom.filter((protocol) => protocolKey(protocol.id) !== key),
        unreadable: unreadable.filter((record) => record.key !== key),
      }));
      return succeed(undefined);
    }

    return {
      status: 'loading',
      custom: [],
      unreadable: [],
      loadOne: (id) => inTurn(async () => set(await readRecords(storage, [protocolKey(id)])), markFailed),
      loadAll: () => inTurn(readAll, markFailed),
      save: (protocols) =>
        inTurn(
          () => write(protocols),
          () =>
            fail(
              'Nothing was saved: the device’s storage refused it and may be full. Free some space and try again.',
            ),
        ),
      removeRecord: (key) =>
        inTurn(
          () => remove(key),
          () => fail('Nothing was deleted: the device’s storage refused it. Try again.'),
        ),
    };
  });
}
