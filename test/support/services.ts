import { createMemoryStorage } from '../../dev/memoryStorage';
import { vendorlessAdService } from '../../src/services/adService';
import { storageWith, uuid } from './protocols';

export function standInServices(entries = storageWith(), overrides = {}) {
  let ids = 9000;
  return {
    storage: createMemoryStorage(entries),
    ads: vendorlessAdService,
    files: { share: jest.fn(), pick: jest.fn(), print: jest.fn(), eraseCopies: jest.fn() },
    haptics: { resultReady: jest.fn(), deleted: jest.fn() },
    clock: { now: () => Date.now(), uptime: () => performance.now() },
    newId: () => uuid(++ids),
    appVersion: '1.0.0',
    ...overrides,
  };
}
