import clamp from 'lodash/clamp.js';
import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Eases to a fraction from 0 to 1. Under reduced motion, Reanimated jumps straight there. */
export function useFill(fraction: number): SharedValue<number> {
  const fill = useSharedValue(0);
  const target = clamp(fraction, 0, 1) || 0;
  useEffect(() => {
    fill.set(withTiming(target, { duration: 600, easing: Easing.out(Easing.cubic) }));
  }, [fill, target]);
  return fill;
}
