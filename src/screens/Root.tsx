import { memo, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../services/appContext';
import { needsDisclaimer } from '../utils/settings';
import { DisclaimerScreen } from './DisclaimerScreen';
import { Tabs } from './navigation/Tabs';

export const Root = memo(function Root(): ReactNode {
  const { settings, services, refreshAdConsent } = useApp();
  const gated = useStore(settings, (state) => needsDisclaimer(state.settings, services.appVersion));
  // Nothing is asked or stored before the disclaimer is accepted.
  useEffect(() => {
    if (!gated) void refreshAdConsent();
  }, [gated, refreshAdConsent]);
  return gated ? <DisclaimerScreen /> : <Tabs />;
});
