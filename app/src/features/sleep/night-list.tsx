import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { datesIn } from '@dawnline/core/time/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/data/hooks/use-device';
import { useSummaries } from '@/data/hooks/use-records';
import { format } from '@/i18n/format';
import { Card } from '@/ui/card';
import { WeekPager, weekAround } from '@/ui/pickers/week-strip';
import { Skeleton } from '@/ui/skeleton';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { Value } from '@/ui/value';
import type { NightChoice } from './night-detail';
import { stageShares } from './stage-shares';
import { StageStrip } from './stage-strip';

const ROW_HEIGHT = 72;
/** The sleep that fills a row from end to end. */
const LONG_NIGHT_MIN = 600;

interface RowProps {
  summary: DailySummary;
  isChosen: boolean;
  onPress: () => void;
}

function NightListRow({ summary: { date, sleep }, isChosen, onPress }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { ink } = useColors();
  return (
    <Card onPress={onPress} style={[styles.row, isChosen && { borderColor: ink }]}>
      <Inline spread wrap>
        <Text variant="strong">{format.date(date, 'medium')}</Text>
        {sleep ? (
          <Value size="heading" parts={format.durationParts(sleep.asleepMin)} />
        ) : (
          <Text variant="caption" color="muted">
            {t('sleep.none')}
          </Text>
        )}
      </Inline>
      {sleep && (
        <View style={{ width: `${Math.min(sleep.asleepMin / LONG_NIGHT_MIN, 1) * 100}%` }}>
          <StageStrip shares={stageShares(sleep.main)} height={7} />
        </View>
      )}
    </Card>
  );
}

/** The week of nights around the one shown, newest first. */
export function NightList({ date, first, onChange }: NightChoice): ReactNode {
  const today = useToday();
  const week = weekAround(date, today);
  const summaries = useSummaries(week).data;
  const rows = datesIn(week).map((day, index) => {
    const summary = summaries?.[index];
    if (!summary) return <Skeleton key={day} height={ROW_HEIGHT} />;
    return (
      <NightListRow
        key={day}
        summary={summary}
        isChosen={day === date}
        onPress={() => onChange(day)}
      />
    );
  });
  return (
    <>
      <Card style={styles.pager}>
        <WeekPager value={date} today={today} min={first} onChange={onChange} />
      </Card>
      {rows.reverse()}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { padding: 4 },
  row: { minHeight: ROW_HEIGHT, justifyContent: 'center', paddingVertical: 12 },
});
