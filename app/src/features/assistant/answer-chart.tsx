import type { ChartBar } from '@dawnline/core/records/assistant';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { format } from '@/i18n/format';
import { Chart } from '@/ui/charts/chart';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

const BAR_SHARE = 0.82;

/** Bars rise from zero, so their heights compare truly. The line above reads out one of them. */
export function AnswerChart({ bars }: { bars: ChartBar[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [index, setIndex] = useState<number | null>(null);
  const [first, last] = [bars[0], bars.at(-1)];
  const [low, high] = [minBy(bars, 'value'), maxBy(bars, 'value')];
  if (!first || !last || !low?.label || !high?.label) return null;

  const read = bars[index ?? -1] ?? bars.findLast(({ marked }) => marked) ?? high;
  const readOut = t('assistant.chartValue', {
    date: format.date(read.date, 'medium'),
    value: read.label ?? t('assistant.noData'),
  });
  const dates = format.dateRange({ from: first.date, to: last.date });
  const stops = bars.map((_, at) => ({ from: at, to: at + 1 }));
  return (
    <Stack gap={0}>
      <Text variant="caption" color="muted" tabular>
        {readOut}
      </Text>
      <Chart
        height={96}
        summary={t('assistant.chartSummary', { dates, low: low.label, high: high.label })}
        xDomain={[0, bars.length]}
        yDomain={[0, high.value || 1]}
        xTicks={[
          { value: 0.5, label: format.date(first.date, 'short') },
          { value: bars.length - 0.5, label: format.date(last.date, 'short') },
        ]}
        yTicks={[]}
        yLabelWidth={0}
        endInset={0}
        scrub={{ stops, index, onChange: setIndex, readOut }}
      >
        {({ x, y, bottom }) =>
          bars.map(({ value, marked }, at) => {
            if (value === null) return null;
            const width = (x(1) - x(0)) * BAR_SHARE;
            const height = Math.max(2, bottom - y(value));
            return (
              <Rect
                key={at}
                x={x(at + 0.5) - width / 2}
                y={bottom - height}
                width={width}
                height={height}
                rx={Math.min(7, width / 3)}
                fill={marked ? colors.emberLine : colors.outline}
                opacity={marked ? 1 : 0.45}
              />
            );
          })
        }
      </Chart>
    </Stack>
  );
}
