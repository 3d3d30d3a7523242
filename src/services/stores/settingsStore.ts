import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { parseJson } from '../../utils/json';
import { FORMAT_VERSION } from '../../utils/protocol/schema';
import { FIRST_SETTINGS, SettingsSchema, type Settings } from '../../utils/settings';
import type { KeyValueStorage } from '../appServices';
import { SETTINGS_KEY } from './keys';

export interface SettingsState {
  settings: Settings;
  /** The settings in use are not the stored ones. */
  unsaved: boolean;
  load: () => Promise<void>;
  update: (change: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

const StoredFields = v.fallback(v.looseObject({}), {});

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const read = async (): Promise<object> => {
    const text = (await storage.multiGet([SETTINGS_KEY]))[0]?.[1];
    return text ? v.parse(StoredFields, parseJson(text)) : FIRST_SETTINGS;
  };
  let changes: Partial<Settings> = {};

  return createStore<SettingsState>((set, get) => ({
    settings: FIRST_SETTINGS,
    unsaved: false,

    async load() {
      changes = {};
      set({ settings: v.parse(SettingsSchema, await read().catch(() => ({}))), unsaved: false });
    },

    async update(change) {
      changes = { ...changes, ...change };
      set({ settings: { ...get().settings, ...change } });
      try {
        // Only what the user changed is written over, so a failed load or a newer version's fields lose nothing.
        const record = { formatVersion: FORMAT_VERSION, ...(await read()), ...changes };
        await storage.multiSet([[SETTINGS_KEY, JSON.stringify(record)]]);
        set({ unsaved: false });
      } catch {
        set({ unsaved: true });
      }
    },
  }));
}
