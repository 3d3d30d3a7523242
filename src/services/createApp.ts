import { fail, succeed, type Attempt } from '../utils/attempt';
import type { AppServices } from './appServices';
import { KEY_PREFIX } from './stores/keys';
import { createPatientStore, type PatientStore } from './stores/patientStore';
import { createProtocolStore, findProtocol, type ProtocolStore } from './stores/protocolStore';
import { createSettingsStore, type SettingsStore } from './stores/settingsStore';

/** The stores, and the actions that span more than one of them. */
export interface AppModel {
  services: AppServices;
  settings: SettingsStore;
  protocols: ProtocolStore;
  patient: PatientStore;
  /** Loads what the first screen needs. */
  open: () => Promise<void>;
  newPatient: () => void;
  setDefaultProtocol: (id: string) => void;
  refreshAdConsent: () => Promise<void>;
  eraseAll: () => Promise<Attempt>;
}

export function createApp(services: AppServices): AppModel {
  const { storage, ads, files, clock } = services;
  const settings = createSettingsStore(storage);
  const protocols = createProtocolStore(services);
  const patient = createPatientStore(clock.now);
  const defaultId = (): string | null => settings.getState().settings.defaultProtocolId;

  // An edit may change the lab type of the protocol in use, and a deletion leaves none selected.
  protocols.subscribe((state) => {
    const { protocolId, labType, actions } = patient.getState();
    const inUse = findProtocol(state, protocolId);
    if (protocolId !== null && inUse?.labType !== labType) actions.selectProtocol(inUse);
  });

  function newPatient(): void {
    patient.getState().actions.clear(findProtocol(protocols.getState(), defaultId()));
  }

  async function open(): Promise<void> {
    await settings.getState().load();
    const id = defaultId();
    if (id !== null && !findProtocol(protocols.getState(), id)) await protocols.getState().loadOne(id);
    newPatient();
  }

  function setDefaultProtocol(id: string): void {
    void settings.getState().update({ defaultProtocolId: id });
    // A patient in progress keeps their protocol.
    const { input, actions } = patient.getState();
    const isBlank = `${input.weight.text}${input.currentRate.text}${input.labValue}` === '';
    if (isBlank) actions.selectProtocol(findProtocol(protocols.getState(), id));
  }

  async function refreshAdConsent(): Promise<void> {
    try {
      const adConsentStatus = await ads.requestConsentInfo();
      const state = settings.getState();
      if (adConsentStatus !== state.settings.adConsentStatus) await state.update({ adConsentStatus });
    } catch {
      // The last known status stands while the service is unreachable.
    }
  }

  async function eraseAll(): Promise<Attempt> {
    try {
      files.eraseCopies();
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      if (keys.length > 0) await storage.multiRemove(keys);
      return succeed(undefined);
    } catch {
      return fail('Not everything was erased: the device’s storage refused it. Try again.');
    } finally {
      await protocols.getState().loadAll();
      await open();
    }
  }

  return {
    services,
    settings,
    protocols,
    patient,
    open,
    newPatient,
    setDefaultProtocol,
    refreshAdConsent,
    eraseAll,
  };
}
