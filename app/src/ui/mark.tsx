import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { MARK } from './mark-shape';
import { SUN_COLORS } from './palette';
import { useColors } from './theme';

export function MarkDrawing(props: { lineColor: string; lineWidth: number }): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SUN_COLORS.top} />
          <Stop offset="1" stopColor={SUN_COLORS.bottom} />
        </LinearGradient>
      </Defs>
      <Path d={MARK.sun} fill={`url(#${gradientId})`} />
      <Path
        d={MARK.pulse}
        fill="none"
        stroke={props.lineColor}
        strokeWidth={props.lineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

export function Mark({ width = MARK.width }: { width?: number }): ReactNode {
  const { ink } = useColors();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * MARK.height) / MARK.width}
      viewBox={`0 0 ${MARK.width} ${MARK.height}`}
    >
      <MarkDrawing lineColor={ink} lineWidth={MARK.pulseWidth} />
    </Svg>
  );
}
