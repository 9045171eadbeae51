import type { RecoveryBand } from '@dawnline/core/recovery/score';
import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import type { ReactNode } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';
import { format } from '@/i18n/format';
import { BAND_COLORS } from '@/ui/palette';
import { useColors } from '@/ui/theme';
import { TYPE } from '@/ui/tokens';
import { ROW_HEIGHT, type GridLayout } from './grid-layout';

/** A round stroke of this width gives each cell its corners. */
const ROUNDING = 4;
const CELL_GAP = 2;

interface Props {
  layout: GridLayout;
  bands: readonly (RecoveryBand | null)[];
}

export function GridDrawing({ layout: { months, outline }, bands }: Props): ReactNode {
  const { muted, inset } = useColors();
  const cellsByColor = groupBy(range(bands.length), (cell) => {
    const band = bands[cell];
    return band ? BAND_COLORS[band] : inset;
  });
  return (
    <>
      {months.map((month, row) => (
        <SvgText
          key={month}
          y={row * ROW_HEIGHT + 12.5}
          fill={muted}
          fontFamily={TYPE.tiny.fontFamily}
          fontSize={TYPE.tiny.fontSize}
        >
          {format.date(month, 'monthShort')}
        </SvgText>
      ))}
      {Object.entries(cellsByColor).map(([color, cells]) => (
        <Path
          key={color}
          d={cells.map((cell) => outline(cell, (ROUNDING + CELL_GAP) / 2)).join('')}
          fill={color}
          stroke={color}
          strokeWidth={ROUNDING}
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}
