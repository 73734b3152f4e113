import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useVisible } from './visibility';

/**
 * Holds a screen wake lock while the calling screen is visible. `useKeepAwake` would also hold it
 * while the screen is mounted beneath another.
 */
export function useKeepScreenAwake(): void {
  const tag = useId();
  const isVisible = useVisible();
  useEffect(() => {
    if (!isVisible) return;
    // The system may deny the lock, for example in battery saver mode. The screen works without it.
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => {
      void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
    };
  }, [isVisible, tag]);
}
