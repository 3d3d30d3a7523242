import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { vendorlessAdService } from '../adService';
import type { AppServices } from '../appServices';
import { files } from './files';
import { haptics } from './haptics';

export const deviceServices: AppServices = {
  storage: AsyncStorage,
  ads: vendorlessAdService,
  files,
  haptics,
  clock: { now: () => Date.now(), uptime: () => performance.now() },
  newId: () => randomUUID(),
  appVersion: Constants.expoConfig?.version ?? 'unknown',
};
