// Everything that the app takes from outside itself. An entry point hands these to App.
import type { Attempt } from '../utils/attempt';
import type { ProtocolFile } from '../utils/exchange/protocolFile';
import type { AdService } from './adService';

export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface FileService {
  share: (file: ProtocolFile) => Promise<void>;
  /** The chosen file's text, or null if the user backed out. */
  pick: () => Promise<Attempt<string> | null>;
  print: (html: string) => Promise<void>;
  /** Removes the temporary copies that sharing leaves behind. */
  eraseCopies: () => void;
}

export interface Haptics {
  resultReady: () => void;
  deleted: () => void;
}

export interface Clock {
  /** The time of day in ms, which the user can set back. */
  now: () => number;
  /** A count of ms that never runs backward, but may pause while the device sleeps. */
  uptime: () => number;
}

export interface AppServices {
  storage: KeyValueStorage;
  ads: AdService;
  files: FileService;
  haptics: Haptics;
  clock: Clock;
  newId: () => string;
  appVersion: string;
}
