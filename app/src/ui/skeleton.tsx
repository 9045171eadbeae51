import times from 'lodash/times.js';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Stack } from './stack';
import { useColors } from './theme';
import { RADIUS } from './tokens';

export function Skeleton({
  height,
  radius = RADIUS.card,
}: {
  height: number;
  radius?: number;
}): ReactNode {
  const { hairline } = useColors();
  const opacity = useSharedValue(0.8);
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[{ height, borderRadius: radius, backgroundColor: hairline }, pulse]} />
  );
}

export function ScreenSkeleton({ hero, rows = 3 }: { hero?: boolean; rows?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {hero && <Skeleton height={200} radius={RADIUS.hero} />}
      {times(rows, (row) => (
        <Skeleton key={row} height={66} />
      ))}
    </Stack>
  );
}
