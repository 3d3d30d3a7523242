import { createContext, useContext } from 'react';

/** False for the app's very first frame, which draws only what it takes to start typing. */
export const LaunchedContext = createContext(true);

export function useLaunched(): boolean {
  return useContext(LaunchedContext);
}
