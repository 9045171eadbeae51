import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { MarkDrawing } from './mark';
import { MARK } from './mark-shape';
import { DARK, SUN_COLORS } from './palette';
import { useColors } from './theme';
import { RADIUS } from './tokens';

// Everything here is in the mark's own units.
const SKY = { x: -66, y: -200, width: 280, height: 400 };
const SUN = { x: MARK.width / 2, y: MARK.horizon };
const LINE_WIDTH = 2;
const HALO_RADII = [84, 116, 154, 198, 248];
const HORIZON = `M${SKY.x} ${SUN.y}H3M${MARK.width - 3} ${SUN.y}H${SKY.x + SKY.width}`;

/** The mark as a landscape, for the half of a tablet that a short form leaves free. */
export function DawnPanel(): ReactNode {
  const { hero } = useColors();
  const glowId = useId();
  return (
    <View style={[styles.panel, { backgroundColor: hero }]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`${SKY.x} ${SKY.y} ${SKY.width} ${SKY.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <RadialGradient id={glowId} gradientUnits="userSpaceOnUse" cx={SUN.x} cy={SUN.y} r={260}>
            <Stop offset="0" stopColor={SUN_COLORS.bottom} stopOpacity={0.55} />
            <Stop offset="0.45" stopColor={SUN_COLORS.bottom} stopOpacity={0.18} />
            <Stop offset="1" stopColor={SUN_COLORS.bottom} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect {...SKY} fill={`url(#${glowId})`} />
        {HALO_RADII.map((radius, index) => (
          <Path
            key={radius}
            d={`M${SUN.x - radius} ${SUN.y}a${radius} ${radius} 0 0 1 ${2 * radius} 0`}
            fill="none"
            stroke={SUN_COLORS.top}
            strokeOpacity={0.3 / (index + 1)}
            strokeWidth={0.5}
          />
        ))}
        <Path
          d={`${MARK.pulse}h${SKY.width}v${SKY.height}H${SKY.x}V${SUN.y}z`}
          fill={hero}
          fillOpacity={0.8}
        />
        <Path d={HORIZON} stroke={DARK.ink} strokeWidth={LINE_WIDTH} />
        <MarkDrawing lineColor={DARK.ink} lineWidth={LINE_WIDTH} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: RADIUS.hero, overflow: 'hidden' },
});
