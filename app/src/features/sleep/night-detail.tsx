import { addDays, type LocalDate } from '@dawnline/core/time/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { format } from '@/i18n/format';
import { EmptyState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { DateStepper } from '@/ui/pickers/date-stepper';
import { NightPicture } from './night-picture';
import { NightRecords } from './night-records';
import { NightTimes } from './night-times';
import { StageList } from './stage-list';
import type { NightView } from './use-night';

export interface NightChoice {
  date: LocalDate;
  first: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function NightDetail({
  view,
  date,
  first,
  onChange,
}: NightChoice & { view: NightView }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { night, earlier } = view;
  const goEarlier = earlier
    ? {
        label: t('sleep.goTo', { date: format.date(earlier, 'withYear') }),
        onPress: () => onChange(earlier),
      }
    : undefined;

  return (
    <>
      <HeroCard>
        <DateStepper
          arrows="inset"
          value={date}
          today={today}
          min={first}
          text={format.unmistakable(date, today, 'medium')}
          calendarTitle={t('sleep.chooseNight')}
          previous={{
            label: t('sleep.previousNight'),
            to: date > first ? addDays(date, -1) : null,
          }}
          next={{ label: t('sleep.nextNight'), to: date < today ? addDays(date, 1) : null }}
          onChange={onChange}
        />
        {night ? (
          <NightPicture key={night.date} {...view} night={night} />
        ) : (
          <EmptyState
            icon="moon"
            tone="neutral"
            title={t('sleep.none')}
            message={t('sleep.noneHelp')}
            action={goEarlier}
          />
        )}
      </HeroCard>
      {night && (
        <>
          <NightTimes sleep={night.main} />
          <StageList shares={view.shares} />
          <NightRecords night={night} />
        </>
      )}
    </>
  );
}
