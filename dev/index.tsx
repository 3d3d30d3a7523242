// The same App on stand-ins. Choose the ad script in the address: /?banner=slow&consent=unknown
import { registerRootComponent } from 'expo';
import * as v from 'valibot';
import { App } from '../App';
import type { AppServices } from '../src/services/appServices';
import { deviceServices } from '../src/services/device/deviceServices';
import { SettingsSchema } from '../src/utils/settings';
import { ConsentForm, showConsentForm } from './ConsentForm';
import { createMemoryStorage } from './memoryStorage';
import { BANNER_SCRIPTS, createScriptedAds } from './scriptedAds';

const ScriptSchema = v.object({
  banner: v.fallback(v.picklist(BANNER_SCRIPTS), 'banner'),
  consent: SettingsSchema.entries.adConsentStatus,
});

const query = new URLSearchParams(globalThis.location?.search);
const script = v.parse(ScriptSchema, {
  banner: query.get('banner') ?? process.env.EXPO_PUBLIC_BANNER,
  consent: query.get('consent') ?? process.env.EXPO_PUBLIC_CONSENT,
});

const services: AppServices = {
  ...deviceServices,
  storage: createMemoryStorage(),
  ads: createScriptedAds(script, showConsentForm),
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <ConsentForm />
  </>
));
