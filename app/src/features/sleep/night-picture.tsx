import type { Night } from '@dawnline/core/sleep/nights';
import sumBy from 'lodash/sumBy.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { format } from '@/i18n/format';
import { Pill } from '@/ui/pill';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Value } from '@/ui/value';
import { creditOf, dotted } from '../origins/origin-labels';
import { Hypnogram } from './hypnogram';
import { StageStrip } from './stage-strip';
import type { NightView } from './use-night';
import { useTimeline } from './use-timeline';
import { WeekBars } from './week-bars';

type Props = Pick<NightView, 'shares' | 'usualAsleepMin' | 'week'> & { night: Night };

function WithoutTimeline({ night, shares, week, usualAsleepMin }: Props): ReactNode {
  const { t } = useTranslation();
  if (shares.length === 0) return <WeekBars week={week} usualAsleepMin={usualAsleepMin} />;
  return (
    <>
      <StageStrip shares={shares} height={36} />
      <Text variant="caption" color="muted">
        {t('sleep.totalsOnly', { source: creditOf(night.main) })}
      </Text>
    </>
  );
}

/** The time asleep over the fullest picture that the source allows. Scrubbing takes over the figure. */
export function NightPicture(props: Props): ReactNode {
  const { night, usualAsleepMin } = props;
  const { t } = useTranslation();
  const timeline = useTimeline(night.main);
  const chosen = timeline?.chosen;
  const context = dotted(
    usualAsleepMin === null
      ? t('sleep.noUsual')
      : t('sleep.usual', { duration: format.duration(usualAsleepMin) }),
    night.naps.length > 0 &&
      t('sleep.withNaps', { duration: format.duration(sumBy(night.naps, 'asleepMin')) }),
  );
  return (
    <>
      <View>
        <Inline wrap gap={5} style={styles.figure}>
          <Value size="hero" parts={format.durationParts(chosen?.minutes ?? night.asleepMin)} />
          <Text variant={chosen ? 'smallStrong' : 'small'} color={chosen ? 'ink' : 'muted'}>
            {chosen?.name ?? t('sleep.asleep')}
          </Text>
        </Inline>
        <Inline spread>
          <Text variant="caption" color="muted" style={styles.context}>
            {chosen?.times ?? context}
          </Text>
          <Pill label={creditOf(night.main)} />
        </Inline>
      </View>
      {timeline ? <Hypnogram timeline={timeline} /> : <WithoutTimeline {...props} />}
    </>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'baseline' }, context: { flex: 1 } });
