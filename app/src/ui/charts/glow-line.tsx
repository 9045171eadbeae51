import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, type ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../theme';
import { useFill } from '../use-fill';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** In pixels. A null `y` leaves a gap. */
interface Point {
  x: number;
  y: number | null;
}

const isDrawn = ({ y }: Point): boolean => y !== null;
const xOf = ({ x }: Point): number => x;
const yOf = ({ y }: Point): number => y ?? 0;

// A monotone curve never swings past the values that it joins.
const linePath = line(xOf, yOf).defined(isDrawn).curve(curveMonotoneX);

/** No monotone curve is longer than the steps across and up that it takes. */
function lengthBound(points: readonly Point[]): number {
  return points.reduce((sum, point, index) => {
    const previous = points[index - 1] ?? point;
    return sum + Math.abs(point.x - previous.x) + Math.abs(yOf(point) - yOf(previous));
  }, 1);
}

interface Props {
  points: readonly Point[];
  color: string;
  /** Fades the colour down to this y. */
  areaTo?: number;
}

export function GlowLine({ points, color, areaTo }: Props): ReactNode {
  const gradientId = useId();
  const d = linePath(points) ?? '';
  const length = lengthBound(points.filter(isDrawn));
  const drawn = useFill(1);
  const drawing = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - drawn.get()) }));
  const alone = points.filter(
    (point, index) =>
      isDrawn(point) && points[index - 1]?.y == null && points[index + 1]?.y == null,
  );

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {areaTo !== undefined && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.3} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={area(xOf, areaTo, yOf).defined(isDrawn).curve(curveMonotoneX)(points) ?? ''}
            fill={`url(#${gradientId})`}
          />
        </>
      )}
      <Path d={d} stroke={color} strokeWidth={7} opacity={0.16} />
      <AnimatedPath
        d={d}
        stroke={color}
        strokeWidth={2.2}
        strokeDasharray={[length, length]}
        animatedProps={drawing}
      />
      {alone.map((point) => (
        <Circle key={point.x} cx={point.x} cy={yOf(point)} r={2.5} fill={color} />
      ))}
    </G>
  );
}

export function GlowDot({ x, y, color }: { x: number; y: number; color: string }): ReactNode {
  const { ink } = useColors();
  return (
    <>
      <Circle cx={x} cy={y} r={10} fill={color} opacity={0.3} />
      <Circle cx={x} cy={y} r={4} fill={ink} />
    </>
  );
}
