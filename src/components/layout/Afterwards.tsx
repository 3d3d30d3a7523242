import type { PropsWithChildren, ReactNode } from 'react';
import { useAfterPaint } from './useAfterPaint';

/** Appears just after its surroundings are drawn, for what is out of sight. It changes and goes without delay. */
export function Afterwards({ children }: PropsWithChildren): ReactNode {
  return useAfterPaint(true, false) ? children : null;
}
