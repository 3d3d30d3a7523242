import type { ReactNode } from 'react';
import { AdSlot } from '../components/layout/AdSlot';
import { useBanner } from '../services/useBanner';

/** Its own component, so that a banner's arrival redraws nothing else. */
export function Advert(): ReactNode {
  return <AdSlot Banner={useBanner()} />;
}
