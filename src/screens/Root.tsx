import { memo, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { LaunchedContext } from '../components/layout/launch';
import { useAfterPaint } from '../components/layout/useAfterPaint';
import { useApp } from '../services/appContext';
import { needsDisclaimer } from '../utils/settings';
import { DisclaimerScreen } from './DisclaimerScreen';
import { Tabs } from './navigation/Tabs';

/** What start-up needs done, but the first frame does not. */
function Errands({ gated }: { gated: boolean }): ReactNode {
  const { protocols, refreshAdConsent } = useApp();
  useEffect(() => void protocols.getState().loadAll(), [protocols]);
  // Nothing is asked or stored before the disclaimer is accepted.
  useEffect(() => {
    if (!gated) void refreshAdConsent();
  }, [gated, refreshAdConsent]);
  return null;
}

export const Root = memo(function Root(): ReactNode {
  const { settings, services } = useApp();
  const gated = useStore(settings, (state) => needsDisclaimer(state.settings, services.appVersion));
  const launched = useAfterPaint(true, false);
  return (
    <LaunchedContext value={launched}>
      {gated ? <DisclaimerScreen /> : <Tabs />}
      {launched && <Errands gated={gated} />}
    </LaunchedContext>
  );
});
