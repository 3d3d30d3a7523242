import type { AdService, Banner } from '../src/services/adService';
import type { AdConsentStatus } from '../src/utils/settings';
import { isOffline, PlaceholderBanner } from './PlaceholderBanner';

export const BANNER_SCRIPTS = ['banner', 'noFill', 'slow', 'failing', 'offline'] as const;

export interface AdScript {
  banner: (typeof BANNER_SCRIPTS)[number];
  consent: AdConsentStatus;
}

const SLOW_MS = 5000;

export function createScriptedAds(script: AdScript, showForm: () => Promise<void>): AdService {
  let { consent } = script;
  const refuseIf = (...causes: AdScript['banner'][]): void => {
    if (causes.includes(script.banner)) throw new Error(`The scripted ad service is ${script.banner}`);
  };
  return {
    async requestConsentInfo(): Promise<AdConsentStatus> {
      refuseIf('failing', 'offline');
      return consent;
    },
    async showPrivacyForm(): Promise<void> {
      refuseIf('failing', 'offline');
      await showForm();
      consent = 'obtained';
    },
    async getBanner(): Promise<Banner | null> {
      refuseIf('failing');
      if (script.banner === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
      return script.banner === 'noFill' || script.banner === 'offline' || isOffline()
        ? null
        : PlaceholderBanner;
    },
  };
}
