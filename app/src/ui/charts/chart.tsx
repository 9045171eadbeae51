import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useColors } from '../theme';
import { useLayout } from '../use-layout';
import { Axes, type Plot, type Tick } from './axes';
import { nearestStop } from './scrub-stops';
import { Scrubber, type Scrub } from './scrubber';

interface Props {
  height: number;
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  xDomain: readonly [left: number, right: number];
  yDomain: readonly [bottom: number, top: number];
  xTicks: readonly Tick[];
  yTicks: readonly Tick[];
  yLabelWidth?: number;
  /** Room on the right for a dot on the last value. */
  endInset?: number;
  scrub?: Scrub;
  children: (plot: Plot) => ReactNode;
}

const TOP_INSET = 10;
const X_LABEL_HEIGHT = 24;
const MAX_LABEL_SCALE = 1.3;

export function Chart(props: Props): ReactNode {
  const {
    height,
    summary,
    xTicks,
    yTicks,
    yLabelWidth = 30,
    endInset = 10,
    scrub,
    children,
  } = props;
  const { ink } = useColors();
  const labelScale = Math.min(useLayout().fontScale, MAX_LABEL_SCALE);
  const [width, setWidth] = useState(0);

  const left = yLabelWidth * labelScale;
  const right = width - endInset;
  const bottom = height - X_LABEL_HEIGHT;
  const x = scaleLinear(props.xDomain, [left, right]);
  const plot = {
    x,
    y: scaleLinear(props.yDomain, [bottom, TOP_INSET]),
    left,
    right,
    top: TOP_INSET,
    bottom,
  };

  const canScrub = scrub !== undefined && scrub.stops.length > 0;
  const stop = scrub?.stops[scrub.index ?? -1];
  const cursor = stop && x((stop.from + stop.to) / 2);

  return (
    <View
      {...(!canScrub && { accessible: true, role: 'img', 'aria-label': summary })}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {right > left && (
        <Svg aria-hidden width={width} height={height}>
          <Axes plot={plot} xTicks={xTicks} yTicks={yTicks} labelScale={labelScale} />
          {cursor !== undefined && (
            <Line x1={cursor} x2={cursor} y1={TOP_INSET} y2={bottom} stroke={ink} opacity={0.45} />
          )}
          {children(plot)}
        </Svg>
      )}
      {canScrub && (
        <Scrubber
          {...scrub}
          summary={summary}
          count={scrub.stops.length}
          stopAt={(pixel) => nearestStop(scrub.stops, x.invert(pixel))}
        />
      )}
    </View>
  );
}
