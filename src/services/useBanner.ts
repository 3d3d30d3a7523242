import { useEffect, useState } from 'react';
import type { Banner } from './adService';
import { useApp } from './appContext';

/** A banner that comes later than this would appear under a thumb that is already moving. */
const BANNER_DEADLINE_MS = 3000;

/** The banner, or null while the service is slow, failing, offline or has none. */
export function useBanner(): Banner | null {
  const { ads } = useApp().services;
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(() => {
    let wanted = true;
    const giveUp = (): void => {
      wanted = false;
    };
    const ask = async (): Promise<void> => {
      const found = await ads.getBanner();
      if (wanted) setBanner(() => found);
    };
    const deadline = setTimeout(giveUp, BANNER_DEADLINE_MS);
    ask().catch(giveUp);
    return () => {
      giveUp();
      clearTimeout(deadline);
    };
  }, [ads]);

  return banner;
}
