import type { ExportPart } from '@dawnline/core/api/export';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/hooks/use-device';
import { format } from '@/i18n/format';
import { ProgressBar } from '@/ui/bar';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { StepProblem } from '../../welcome/step-problem';
import { useExport } from './use-export';

export function ExportActions({ parts }: { parts: ExportPart[] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { progress, ready, error, start, cancel } = useExport();

  if (progress !== null) {
    return (
      <>
        <Inline spread>
          <Text variant="smallStrong">{t('settings.export.progress')}</Text>
          <Text variant="smallStrong" tabular>
            {format.percent(progress)}
          </Text>
        </Inline>
        <ProgressBar label={t('settings.export.progress')} fraction={progress} />
        <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
      </>
    );
  }

  return (
    <>
      <StepProblem error={error} />
      {ready && (
        <Notice
          tone="better"
          icon="check-circle"
          title={t('settings.export.ready')}
          message={ready.fileName}
          action={{ label: t('settings.export.share'), onPress: ready.share }}
        />
      )}
      {parts.map((part) => (
        <Button
          key={part.part}
          icon="download"
          label={t('settings.export.start', { count: parts.length, part: part.part })}
          disabled={!isOnline}
          onPress={() => start(part)}
        />
      ))}
    </>
  );
}
