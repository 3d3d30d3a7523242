import type { PropsWithChildren, ReactNode } from 'react';
import { useAfterPaint } from './useAfterPaint';

/** Appears just after its surroundings are drawn, for what is no part of a dose. It changes and goes without delay. */
export function Afterwards({ meanwhile, children }: PropsWithChildren<{ meanwhile?: ReactNode }>): ReactNode {
  return useAfterPaint(true, false) ? children : meanwhile;
}
