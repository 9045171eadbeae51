import { isTimed, type Sleep } from '@dawnline/core/sleep/detail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { format } from '@/i18n/format';
import { RowCard } from '@/ui/row';
import { StatTiles, type Stat } from '@/ui/stat-tiles';
import { Text } from '@/ui/text';
import { sleepClock } from './sleep-clock';

export function NightTimes({ sleep }: { sleep: Sleep }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useServices();
  const timed = isTimed(sleep) ? { ...sleep, ...sleepClock(sleep, timeZone()) } : null;
  const stats: Stat[] = [
    {
      label: t('sleep.bedtime'),
      parts: timed && format.timeParts(timed.start, timed.offsetAt(timed.start)),
    },
    {
      label: t('sleep.wake'),
      parts: timed && format.timeParts(timed.end, timed.offsetAt(timed.end)),
    },
    {
      label: t('sleep.efficiency'),
      parts:
        sleep.efficiency === null ? null : format.quantityParts(sleep.efficiency * 100, 'percent'),
    },
  ];
  if (stats.every(({ parts }) => !parts)) {
    return <RowCard icon="clock" title={t('sleep.times')} subtitle={t('sleep.notGiven')} />;
  }
  return (
    <>
      <StatTiles stats={stats} />
      {timed?.isElsewhere && (
        <Text variant="caption" color="muted">
          {t('sleep.elsewhere', {
            offset: format.signed(timed.offsetAt(timed.end) / 60, 2).replace(/^0$/, ''),
          })}
        </Text>
      )}
    </>
  );
}
