import { MIN_BASELINE_VALUES } from '@dawnline/core/vitals/baseline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { format } from '@/i18n/format';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RingBeside } from './ring-beside';
import { whyNoScore } from './today-state';
import type { Morning } from './use-morning';

export function UnscoredCard({
  summary,
  provided,
}: Pick<Morning, 'summary' | 'provided'>): ReactNode {
  const { t } = useTranslation();
  const { emberLine } = useColors();
  const reason = whyNoScore(summary, provided);
  const progress = { nights: summary.baselineNights, needed: MIN_BASELINE_VALUES };
  const building = t('today.recovery.building', progress);
  const [title, help] = {
    building: [building, t('today.recovery.keepWearing')],
    scoreTomorrow: [building, t('today.recovery.scoreTomorrow')],
    missingToday: [t('today.recovery.missingToday'), t('today.recovery.missingTodayHelp')],
    notAvailable: [t('common.notAvailable'), t('today.recovery.notAvailableHelp')],
  }[reason];

  const nightsRing = {
    fraction: progress.nights / progress.needed,
    label: t('today.recovery.nightsOf', progress),
    centre: (
      <>
        <Text variant="hero">{format.number(progress.nights)}</Text>
        <Text variant="tiny" color="muted">
          {t('today.recovery.ofNights', progress)}
        </Text>
      </>
    ),
  };
  const emptyRing = {
    fraction: 0,
    label: t('today.recovery.noScore'),
    centre: <Icon name={reason === 'missingToday' ? 'moon' : 'watch'} size={30} color="muted" />,
  };
  const isBuilding = reason === 'building' || reason === 'scoreTomorrow';

  return (
    <HeroCard label={t('metrics.recovery')}>
      <RingBeside color={emberLine} {...(isBuilding ? nightsRing : emptyRing)}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="muted">
          {help}
        </Text>
      </RingBeside>
    </HeroCard>
  );
}
