import type { ScaleLinear } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import { Line, Text as SvgText, type TextAnchor } from 'react-native-svg';
import { useColors } from '../theme';
import { TYPE } from '../tokens';

export interface Tick {
  value: number;
  label: string;
}

/** The area inside the axes, in pixels, and the scales that lead into it. */
export interface Plot {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface Props {
  plot: Plot;
  xTicks: readonly Tick[];
  yTicks: readonly Tick[];
  labelScale: number;
}

/** A label this near an end is set against it, so that it is never cut off. */
const EDGE = 16;

function anchorAt(pixel: number, { left, right }: Plot): TextAnchor {
  if (pixel < left + EDGE) return 'start';
  return pixel > right - EDGE ? 'end' : 'middle';
}

export function Axes({ plot, xTicks, yTicks, labelScale }: Props): ReactNode {
  const { ink, muted } = useColors();
  const { x, y, left, right, bottom } = plot;
  const fontSize = TYPE.tiny.fontSize * labelScale;
  const type = { fontFamily: TYPE.tiny.fontFamily, fontSize, fill: muted };
  return (
    <>
      {yTicks.map(({ value, label }) => (
        <Fragment key={value}>
          <Line x1={left} x2={right} y1={y(value)} y2={y(value)} stroke={ink} opacity={0.06} />
          <SvgText {...type} x={0} y={y(value) + fontSize * 0.36}>
            {label}
          </SvgText>
        </Fragment>
      ))}
      {xTicks.map(({ value, label }) => (
        <SvgText
          key={value}
          {...type}
          x={x(value)}
          y={bottom + 20}
          textAnchor={anchorAt(x(value), plot)}
        >
          {label}
        </SvgText>
      ))}
    </>
  );
}
