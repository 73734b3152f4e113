import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '../overlays/dialog';

/** Asks before a screen with unsaved input is left. Call the result once saved, before leaving. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
