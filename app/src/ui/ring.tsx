import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from './theme';
import { useFill } from './use-fill';
import { useLayout } from './use-layout';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const STROKE = 11;
const HALO_RADIUS = 10;
const MAX_GROWTH = 1.6;

interface Props {
  fraction: number;
  color: string;
  /** At the usual text size. The ring grows with the text inside it. */
  size?: number;
  label: string;
  children?: ReactNode;
}

export function Ring({ fraction, color, size = 130, label, children }: Props): ReactNode {
  const colors = useColors();
  const side = size * Math.min(Math.max(useLayout().fontScale, 1), MAX_GROWTH);
  const centre = side / 2;
  const radius = centre - HALO_RADIUS;
  const length = 2 * Math.PI * radius;
  const halfTurn = `a${radius} ${radius} 0 0 1 0`;

  const fill = useFill(fraction);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - fill.get()) }));
  const tip = useAnimatedStyle(() => {
    const angle = 2 * Math.PI * fill.get();
    return {
      transform: [
        { translateX: radius * Math.sin(angle) },
        { translateY: -radius * Math.cos(angle) },
      ],
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: side, height: side }]}
    >
      <Svg width={side} height={side} style={StyleSheet.absoluteFill}>
        <Circle
          cx={centre}
          cy={centre}
          r={radius}
          fill="none"
          stroke={colors.inset}
          strokeWidth={STROKE}
        />
        {fraction > 0 && (
          <AnimatedPath
            d={`M${centre} ${HALO_RADIUS}${halfTurn} ${2 * radius}${halfTurn} ${-2 * radius}`}
            fill="none"
            stroke={color}
            strokeWidth={STROKE}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            animatedProps={arc}
          />
        )}
      </Svg>
      {fraction > 0 && (
        <Animated.View style={[styles.tip, tip]}>
          <Svg width={2 * HALO_RADIUS} height={2 * HALO_RADIUS}>
            <Circle cx="50%" cy="50%" r={HALO_RADIUS} fill={colors.ink} opacity={0.2} />
            <Circle cx="50%" cy="50%" r={3.5} fill={colors.ink} />
          </Svg>
        </Animated.View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  tip: { position: 'absolute' },
});
