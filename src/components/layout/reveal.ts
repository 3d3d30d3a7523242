import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

export const RevealContext = createContext<((view: View) => void) | null>(null);

/** Scrolls the view that gets the returned ref into sight each time `attention` takes a new value above 0. */
export function useReveal(attention: number | undefined): RefObject<View | null> {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (attention && view.current) reveal?.(view.current);
  }, [attention, reveal]);
  return view;
}
