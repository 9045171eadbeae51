import type { Briefing } from '@dawnline/core/records/assistant';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '@/data/hooks/use-session';
import { Provenance } from '@/features/assistant/provenance';
import { ReplyText } from '@/features/assistant/reply-text';
import { usePremium } from '@/features/premium/use-premium';
import { format } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Skeleton } from '@/ui/skeleton';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextLink } from '@/ui/text-link';
import { useBriefing } from './use-briefing';

function Ready({ briefing }: { briefing: Briefing }): ReactNode {
  const { t } = useTranslation();
  const { unlock } = usePremium();
  const [showsSources, setShowsSources] = useState(false);
  const link = briefing.full
    ? { label: t('briefing.sources'), onPress: () => setShowsSources(true) }
    : { label: t('briefing.unlock'), onPress: () => unlock('fullBriefing') };
  return (
    <>
      <ReplyText>{briefing.text}</ReplyText>
      {briefing.full && showsSources ? (
        <Provenance {...briefing} />
      ) : (
        <View style={styles.link}>
          <TextLink {...link} />
        </View>
      )}
    </>
  );
}

function Body(): ReactNode {
  const { t } = useTranslation();
  const { briefingTime } = useSettings();
  const state = useBriefing();
  switch (state.status) {
    case 'ready':
      return <Ready briefing={state.briefing} />;
    case 'early':
      return (
        <Text color="muted">{t('briefing.waiting', { time: format.clock(briefingTime) })}</Text>
      );
    case 'offline':
      return (
        <Stack gap={2}>
          <Text variant="strong">{t('common.needsConnection')}</Text>
          <Text color="muted">{t('briefing.offline')}</Text>
        </Stack>
      );
    case 'failed':
      return (
        <Inline wrap spread>
          <Text color="muted">{t('briefing.failed')}</Text>
          <Button small variant="secondary" label={t('common.retry')} onPress={state.retry} />
        </Inline>
      );
    case 'pending':
      return (
        <Stack accessible role="progressbar" aria-label={t('briefing.pending')}>
          <Skeleton height={16} />
          <Skeleton height={16} />
        </Stack>
      );
  }
}

export function BriefingCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card label={t('briefing.title')}>
      <Text variant="label" color="ember" heading={2}>
        {t('briefing.title')}
      </Text>
      <Body />
    </Card>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -10 } });
