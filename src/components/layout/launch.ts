import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';

/** False for the app's very first frame, which draws only what it takes to start typing. */
export const LaunchedContext = createContext(true);

export function useLaunched(): boolean {
  return useContext(LaunchedContext);
}

export function OnceLaunched({ children }: PropsWithChildren): ReactNode {
  return useLaunched() ? children : null;
}
