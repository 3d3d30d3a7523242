import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Protocol } from '../utils/protocol/schema';
import type { Settings } from '../utils/settings';
import type { AppModel } from './createApp';
import { findProtocol } from './stores/protocolStore';

export const AppContext = createContext<AppModel | null>(null);

export function useApp(): AppModel {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}

export function useSettings(): Settings {
  return useStore(useApp().settings, (state) => state.settings);
}

export function useCustomProtocols(): Protocol[] {
  return useStore(useApp().protocols, (state) => state.custom);
}

export function useProtocol(id: string | null | undefined): Protocol | null {
  return useStore(useApp().protocols, (state) => findProtocol(state, id));
}
