import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Appears just after its surroundings are drawn, for what is out of sight. It changes and goes without delay. */
export function Afterwards({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
