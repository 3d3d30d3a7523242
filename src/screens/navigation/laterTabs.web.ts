// A browser reads a whole script before it runs any of it, so these tabs come in a second one.
// It is fetched with the page, not on demand, so that a page that has loaded works offline.
import 'expo'; // Installs the loader that import() calls.
import { createElement, use, type ComponentType } from 'react';

const arrival = import('./laterStacks');

type Stacks = Awaited<typeof arrival>;

let arrived: Stacks | undefined;
// A failure shows once one of the tabs is opened.
arrival.then((stacks) => (arrived = stacks)).catch(() => undefined);

function onArrival(name: keyof Stacks): ComponentType {
  return function ArrivingStack() {
    return createElement((arrived ?? use(arrival))[name]);
  };
}

export const OptionsStack = onArrival('OptionsStack');
export const ProtocolsStack = onArrival('ProtocolsStack');
export const ReferencesStack = onArrival('ReferencesStack');
