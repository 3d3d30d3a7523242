import { useEffect, useState } from 'react';
import type { AppServices } from './appServices';
import { createApp, type AppModel } from './createApp';
import { watchBackground } from './watchBackground';

/** Starts the app on its services. Null until the first screen can be drawn. */
export function useLaunch(services: AppServices): AppModel | null {
  const [app] = useState(() => createApp(services));
  const [opened, setOpened] = useState(false);

  useEffect(() => {
    void app.open().then(() => setOpened(true));
    return watchBackground(app.services.clock, app.patient, app.newPatient);
  }, [app]);

  return opened ? app : null;
}
