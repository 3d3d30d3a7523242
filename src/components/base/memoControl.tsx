import { memo, useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react';

type Handler = (...details: unknown[]) => void;

/** Stand-in handlers that never change, and pass each call on to the latest real one. */
function createRelay(): { follow: (props: object) => void; relayed: (props: object) => object } {
  let latest: Record<string, Handler | undefined> = {};
  const relays: Record<string, Handler> = {};
  return {
    follow: (props) => void (latest = props as typeof latest),
    relayed: (props) =>
      Object.fromEntries(
        Object.entries(props)
          .filter(([name, value]) => name.startsWith('on') && typeof value === 'function')
          .map(([name]) => [name, (relays[name] ??= (...details): void => latest[name]?.(...details))]),
      ),
  };
}

/**
 * Like `memo`, but a new event handler alone does not redraw the control.
 * A keystroke then redraws the one field that changed, not every control of the form.
 */
export function memoControl<Control extends (props: never) => ReactNode>(control: Control): Control {
  const Memoized = memo(control as unknown as ComponentType<object>);
  return function RelayingControl(props: object): ReactNode {
    const [relay] = useState(createRelay);
    useLayoutEffect(() => relay.follow(props));
    return <Memoized {...props} {...relay.relayed(props)} />;
  } as unknown as Control;
}
