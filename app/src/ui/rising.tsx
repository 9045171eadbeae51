import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const RISE = 40;

/** Springs up into place when it appears. */
export function Rising({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const offset = useSharedValue(RISE);
  useEffect(() => offset.set(withSpring(0, { duration: 250, dampingRatio: 1 })), [offset]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, rising]}>{children}</Animated.View>;
}
