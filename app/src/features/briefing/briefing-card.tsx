import type { Briefing, ModelRequest } from '@dawnline/core/records/assistant';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '@/data/hooks/use-session';
import { ReplyText } from '@/features/assistant/reply-text';
import { usePremium } from '@/features/premium/use-premium';
import { format } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Skeleton } from '@/ui/skeleton';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextLink } from '@/ui/text-link';
import { FullBriefing } from './full-briefing';
import { useBriefing, type BriefingState } from './use-briefing';

function ShortBriefing({ briefing }: { briefing: Briefing }): ReactNode {
  const { t } = useTranslation();
  const { unlock } = usePremium();
  return (
    <>
      <ReplyText>{briefing.text}</ReplyText>
      <View style={styles.link}>
        <TextLink label={t('briefing.unlock')} onPress={() => unlock('fullBriefing')} />
      </View>
    </>
  );
}

function Body({ state }: { state: BriefingState }): ReactNode {
  const { t } = useTranslation();
  const { briefingTime } = useSettings();
  switch (state.status) {
    case 'ready':
      return <ShortBriefing briefing={state.briefing} />;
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

interface Props {
  onOpenRequests: (requests: ModelRequest[]) => void;
}

export function BriefingCard({ onOpenRequests }: Props): ReactNode {
  const { t } = useTranslation();
  const state = useBriefing();
  const title = (
    <Text variant="label" color="ember" heading={2}>
      {t('briefing.title')}
    </Text>
  );
  return (
    <Card label={t('briefing.title')}>
      {state.status === 'ready' && state.briefing.full ? (
        <FullBriefing briefing={state.briefing} title={title} onOpenRequests={onOpenRequests} />
      ) : (
        <>
          {title}
          <Body state={state} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -10 } });
