import { StackActions, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { guardUnload } from '../../services/device/guardUnload';
import type { ScreenProps } from '../navigation/routes';

interface LeaveGuard {
  /** The user tried to leave with unsaved edits. */
  asking: boolean;
  stay: () => void;
  discard: () => void;
  /** Leaves without asking, as after a save. */
  leave: (news?: string) => void;
}

export function useLeaveGuard({ navigation, route }: ScreenProps<'Editor'>, edited: boolean): LeaveGuard {
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(edited, ({ data }) =>
    released.current ? navigation.dispatch(data.action) : setBlocked(data.action),
  );

  // On another tab a draft with edits waits, and one without any closes.
  useEffect(() => {
    if (edited) return guardUnload?.();
    return navigation.getParent()?.addListener('blur', () => {
      const { key, routes } = navigation.getState();
      if (routes.at(-1)?.key === route.key) navigation.dispatch({ ...StackActions.pop(), target: key });
    });
  }, [navigation, route.key, edited]);

  return {
    asking: blocked !== null,
    stay: () => setBlocked(null),
    discard: () => {
      setBlocked(null);
      if (blocked) navigation.dispatch(blocked);
    },
    leave: (news) => {
      released.current = true;
      const anotherDraftWaits = navigation.getState().routes.at(-2)?.name === 'Editor';
      if (anotherDraftWaits) navigation.goBack();
      else navigation.popTo('Protocols', { news });
    },
  };
}
