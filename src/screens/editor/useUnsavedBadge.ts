import { useEffect } from 'react';
import { useAfterPaint } from '../../components/layout/useAfterPaint';
import type { ScreenProps } from '../navigation/routes';

export function useUnsavedBadge({ navigation }: ScreenProps<'Editor'>, edited: boolean): void {
  // The badge redraws the whole navigator, which the first keystroke must not wait for.
  const badged = useAfterPaint(edited);
  useEffect(() => {
    if (!badged) return;
    const tab = navigation.getParent();
    tab?.setOptions({ tabBarBadge: 'unsaved edits' });
    return () => tab?.setOptions({ tabBarBadge: undefined });
  }, [navigation, badged]);
}
