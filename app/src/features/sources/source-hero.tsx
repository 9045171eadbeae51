import type { Provider } from '@dawnline/core/sources/providers';
import type { Instant } from '@dawnline/core/time/zones';
import min from 'lodash/min.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '@/data/hooks/use-device';
import { format } from '@/i18n/format';
import { HeroCard } from '@/ui/hero-card';
import { IconTile } from '@/ui/icon';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { SOURCE_ICONS } from './source-icons';
import { StatusPill, type SourceStatus } from './status-pill';
import type { SourceHistory } from './use-source-history';

interface Props {
  provider: Provider;
  status: SourceStatus;
  lastSyncAt: Instant | null;
  history: SourceHistory;
}

export function SourceHero({ provider, status, lastSyncAt, history }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { isNarrow } = useLayout();
  const since = min(Object.values(history).map(({ firstDate }) => firstDate));
  const figures = [
    [t('sources.detail.nights'), format.number(history.sleep?.days ?? 0)],
    [t('sources.detail.workouts'), format.number(history.workouts?.records ?? 0)],
    [t('sources.detail.lastSync'), lastSyncAt ? format.moment(lastSyncAt, today) : '–'],
  ];
  return (
    <HeroCard>
      <Inline spread wrap>
        <IconTile name={SOURCE_ICONS[provider]} size={44} />
        <StatusPill status={status} />
      </Inline>
      <Inline spread wrap style={styles.figures}>
        {figures.map(([label, figure]) => (
          <Stack key={label} gap={2} accessible>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text variant={isNarrow ? 'heading' : 'title'} tabular>
              {figure}
            </Text>
          </Stack>
        ))}
      </Inline>
      <Text variant="caption" color="muted">
        {since
          ? t('sources.detail.since', { date: format.date(since, 'withYear') })
          : t('sources.detail.noHistory')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ figures: { columnGap: 18, marginTop: 6 } });
