import * as v from 'valibot';

export const ROUNDING_STEPS = [25, 50, 100] as const;
export const BAG_CONCENTRATIONS = [40, 50, 100, 500, 1000] as const;

// Each field falls back alone, so one damaged value cannot reset the rest.
export const SettingsSchema = v.object({
  unitSystem: v.fallback(v.picklist(['SI', 'British']), 'SI'),
  rounding: v.fallback(v.picklist(ROUNDING_STEPS), 100),
  weightBasis: v.fallback(v.picklist(['actual', 'lean']), 'actual'),
  defaultProtocolId: v.fallback(v.nullable(v.string()), null),
  concentration: v.fallback(v.nullable(v.picklist(BAG_CONCENTRATIONS)), null),
  disclaimerAcceptedAt: v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null),
  disclaimerAppVersion: v.fallback(v.nullable(v.string()), null),
  adConsentStatus: v.fallback(v.picklist(['unknown', 'obtained', 'notRequired']), 'unknown'),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
export type WeightBasis = Settings['weightBasis'];
export type AdConsentStatus = Settings['adConsentStatus'];

export const FIRST_SETTINGS: Settings = v.parse(SettingsSchema, { defaultProtocolId: 'aptt-weight' });

export function needsDisclaimer(settings: Settings, appVersion: string): boolean {
  const major = (version: string | null): string | undefined => version?.split('.')[0];
  return settings.disclaimerAcceptedAt === null || major(settings.disclaimerAppVersion) !== major(appVersion);
}
