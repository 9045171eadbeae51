import type { ExportPlan } from '@dawnline/core/api/export';
import sumBy from 'lodash/sumBy.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { format } from '@/i18n/format';
import { Card } from '@/ui/card';
import { HeroCard } from '@/ui/hero-card';
import { Pill } from '@/ui/pill';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Value } from '@/ui/value';

const SMALLEST_MB = 0.1;

export function ExportContents({ counts, parts }: ExportPlan): ReactNode {
  const { t } = useTranslation();
  const megabytes = Math.max(SMALLEST_MB, sumBy(parts, 'estimatedBytes') / 1e6);
  const value = format.number(megabytes, megabytes < 10 ? 1 : 0);
  return (
    <>
      <HeroCard
        label={t('settings.export.size')}
        trailing={<Pill label={t('settings.export.zip')} />}
      >
        <Value size="hero" parts={[{ value, unit: t('settings.export.megabytes') }]} />
        <Text variant="small" color="muted">
          {t('settings.export.contents')}
        </Text>
      </HeroCard>
      <Card label={t('settings.export.included')}>
        {(Object.keys(counts) as (keyof typeof counts)[]).map((name) => (
          <Inline key={name} spread wrap gap={2} accessible>
            <Text color="muted">{t(`settings.export.counts.${name}`)}</Text>
            <Text variant="strong" tabular>
              {format.number(counts[name])}
            </Text>
          </Inline>
        ))}
      </Card>
    </>
  );
}
