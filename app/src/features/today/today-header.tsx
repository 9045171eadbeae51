import { minuteOfDayAt, offsetInZone, type Instant } from '@dawnline/core/time/zones';
import upperFirst from 'lodash/upperFirst.js';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useToday } from '@/data/hooks/use-device';
import { useSyncStatus } from '@/data/hooks/use-session';
import { format } from '@/i18n/format';
import { TabHeader } from '@/navigation/tab-header';
import { IconButton } from '@/ui/icon-button';
import { useLayout } from '@/ui/use-layout';
import { dotted } from '../origins/origin-labels';

function partOfDay(now: Instant, timeZone: string): 'morning' | 'afternoon' | 'evening' {
  const hour = minuteOfDayAt(now, offsetInZone(now, timeZone)) / 60;
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

interface Props {
  refreshing: boolean;
  onRefresh: () => void;
}

export function TodayHeader({ refreshing, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { isNarrow, isWide } = useLayout();
  const isTight = isNarrow && !isWide;
  const { now, timeZone, foreground } = useServices();
  const { lastSyncedAt } = useSyncStatus();
  const greeting = useSyncExternalStore(foreground.subscribe, () => partOfDay(now(), timeZone()));
  const synced =
    lastSyncedAt !== null && t('today.synced', { when: format.moment(lastSyncedAt, today) });
  return (
    <TabHeader
      title={t('tabs.Today')}
      eyebrow={
        isTight && synced ? upperFirst(synced) : dotted(t(`today.greeting.${greeting}`), synced)
      }
      actions={
        <IconButton
          variant="plain"
          icon="refresh-cw"
          label={t('today.syncNow')}
          busy={refreshing}
          onPress={onRefresh}
        />
      }
    />
  );
}
