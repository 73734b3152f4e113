import { getShortestRotation } from '@marhala/core/qibla';
import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';

const ROTATION_DURATION_MS = 250;

/** Returns a style that animates to `degrees` along the shorter arc. */
export function useRotationStyle(degrees: number): Animated.WithAnimatedObject<ViewStyle> {
  const initialDegrees = getShortestRotation(0, degrees);
  // Accumulates without wrapping, so that a change from 359 to 1 animates as 359 to 361.
  const targetDegrees = useRef(initialDegrees);
  const [angle] = useState(() => new Animated.Value(initialDegrees));
  const [rotate] = useState(() =>
    angle.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '1deg'] }),
  );

  useEffect(() => {
    targetDegrees.current += getShortestRotation(targetDegrees.current, degrees);
    const animation = Animated.timing(angle, {
      toValue: targetDegrees.current,
      duration: ROTATION_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [angle, degrees]);

  return { transform: [{ rotate }] };
}
