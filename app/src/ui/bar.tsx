import clamp from 'lodash/clamp.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Inline, Stack } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS } from './tokens';
import { useFill } from './use-fill';

interface BarProps {
  fraction: number;
  color: string;
  /** Where a tick stands for the usual value. */
  marker?: number;
  height?: number;
}

export function Bar({ fraction, color, marker, height = 5 }: BarProps): ReactNode {
  const colors = useColors();
  const fill = useFill(fraction);
  const width = useAnimatedStyle(() => ({ width: `${fill.get() * 100}%` }));
  return (
    <View style={[styles.round, { height, backgroundColor: colors.inset }]}>
      <Animated.View style={[styles.round, { height, backgroundColor: color }, width]} />
      {marker !== undefined && (
        <View
          style={[
            styles.marker,
            { left: `${clamp(marker, 0, 1) * 100}%`, backgroundColor: colors.ink },
          ]}
        />
      )}
    </View>
  );
}

export function LabelledBar({
  label,
  value,
  ...bar
}: BarProps & { label: string; value: string }): ReactNode {
  return (
    <Stack gap={4} accessible>
      <Inline spread wrap gap={2}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="captionStrong" tabular>
          {value}
        </Text>
      </Inline>
      <Bar {...bar} />
    </Stack>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { emberLine } = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar fraction={fraction} color={emberLine} />
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.pill },
  marker: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, borderRadius: 1 },
});
