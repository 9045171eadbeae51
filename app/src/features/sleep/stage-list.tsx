import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { Bar } from '@/ui/bar';
import { Card } from '@/ui/card';
import { STAGE_COLORS } from '@/ui/palette';
import { RowCard } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import type { StageShare } from './stage-shares';

function StageLine({ stage, minutes, fraction, usual }: StageShare): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack accessible role="listitem" gap={7}>
      <Inline spread wrap gap={4} style={styles.baseline}>
        <Inline gap={8} style={styles.baseline}>
          <Text variant="strong">{t(`stages.${stage}`)}</Text>
          <Text variant="caption" color="muted">
            {format.percent(fraction)}
          </Text>
        </Inline>
        <Inline wrap gap={8} style={styles.baseline}>
          {usual && (
            <Text variant="caption" color="muted">
              {t('sleep.usual', { duration: format.duration(usual.minutes) })}
            </Text>
          )}
          <Text variant="strong">{format.duration(minutes)}</Text>
        </Inline>
      </Inline>
      <Bar height={7} fraction={fraction} marker={usual?.fraction} color={STAGE_COLORS[stage]} />
    </Stack>
  );
}

export function StageList({ shares }: { shares: readonly StageShare[] }): ReactNode {
  const { t } = useTranslation();
  if (shares.length === 0) {
    return <RowCard icon="bar-chart-2" title={t('sleep.stages')} subtitle={t('sleep.notGiven')} />;
  }
  const key = shares.some(({ usual }) => usual) && (
    <Text variant="caption" color="muted">
      {t('sleep.usualKey')}
    </Text>
  );
  return (
    <>
      <SectionLabel trailing={key}>{t('sleep.stages')}</SectionLabel>
      <Card>
        <Stack role="list" aria-label={t('sleep.stages')} gap={18}>
          {shares.map((share) => (
            <StageLine key={share.stage} {...share} />
          ))}
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ baseline: { alignItems: 'baseline' } });
