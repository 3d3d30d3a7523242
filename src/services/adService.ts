import type { ComponentType } from 'react';
import type { AdConsentStatus } from '../utils/settings';

/** A banner calls `onUnavailable` when it can no longer show, as on going offline. It is handed nothing else. */
export type Banner = ComponentType<{ onUnavailable: () => void }>;

/** No call takes an argument, so none can be handed patient or protocol data. */
export interface AdService {
  requestConsentInfo: () => Promise<AdConsentStatus>;
  showPrivacyForm: () => Promise<void>;
  getBanner: () => Promise<Banner | null>;
}

/** The release has no ad vendor: no consent is needed, and no banner comes. */
export const vendorlessAdService: AdService = {
  requestConsentInfo: () => Promise.resolve('notRequired'),
  showPrivacyForm: () => Promise.resolve(),
  getBanner: () => Promise.resolve(null),
};
