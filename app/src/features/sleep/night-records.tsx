import { isTimed, type Sleep } from '@dawnline/core/sleep/detail';
import type { Night } from '@dawnline/core/sleep/nights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { format } from '@/i18n/format';
import { Row, RowGroup } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';
import { Value } from '@/ui/value';
import { CopyList } from '../origins/copy-list';
import { creditOf, dotted } from '../origins/origin-labels';
import { sleepClock } from './sleep-clock';

/** Null for a sleep that has only a duration. */
function sleepTimes(sleep: Sleep, deviceZone: string): string | null {
  return isTimed(sleep) ? format.timeSpan(sleep, sleepClock(sleep, deviceZone).offsetAt) : null;
}

/** The naps that add to a night, and which source's record of it counts. */
export function NightRecords({ night: { main, naps, setAside } }: { night: Night }): ReactNode {
  const { t } = useTranslation();
  const zone = useServices().timeZone();
  return (
    <>
      {naps.length > 0 && (
        <>
          <SectionLabel>{t('sleep.naps')}</SectionLabel>
          <RowGroup>
            {naps.map((nap) => (
              <Row
                key={nap.id}
                icon="sun"
                title={sleepTimes(nap, zone) ?? t('sleep.naps')}
                subtitle={creditOf(nap)}
                trailing={<Value size="heading" parts={format.durationParts(nap.asleepMin)} />}
              />
            ))}
          </RowGroup>
        </>
      )}
      <CopyList
        copies={[main, ...setAside]}
        describe={(sleep) => dotted(format.duration(sleep.asleepMin), sleepTimes(sleep, zone))}
        rule={t('sleep.setAsideHelp')}
      />
    </>
  );
}
