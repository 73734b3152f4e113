import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

export function useAppInFront(): boolean {
  return useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
}

/** Whether the user can see this screen. Timers, sensors and listeners run only while they can. */
export function useVisible(): boolean {
  const focused = useIsFocused();
  return useAppInFront() && focused;
}

/** The time, rounded down to `stepMs`. It ticks only while the screen is visible. */
export function useNow(stepMs: number): number {
  const visible = useVisible();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        timer = setTimeout(tick, stepMs - (Date.now() % stepMs));
        notify();
      };
      if (visible) tick();
      return () => clearTimeout(timer);
    },
    [stepMs, visible],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / stepMs) * stepMs);
}
