import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `value` one drawn frame late, in an interruptible render, and is undefined until then on
 * mount. It keeps off-screen content out of the frame that answers a tap. `useDeferredValue` does
 * not wait for that frame.
 */
export function useFrameDeferredValue<Value>(value: Value): Value | undefined {
  const [deferredValue, setDeferredValue] = useState<Value>();
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    // An animation frame callback runs before its frame is drawn, and a timeout set in it after.
    const frameRequest = requestAnimationFrame(() => {
      timeout = setTimeout(() => startTransition(() => setDeferredValue(() => value)));
    });
    return () => {
      cancelAnimationFrame(frameRequest);
      clearTimeout(timeout);
    };
  }, [value]);
  return deferredValue;
}

/** True until the component's first frame has been drawn. */
export function useIsFirstFrame(): boolean {
  return useFrameDeferredValue(true) === undefined;
}
