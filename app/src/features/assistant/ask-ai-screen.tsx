import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { useNewestRecords } from '@/data/hooks/use-records';
import { useSettings } from '@/data/hooks/use-session';
import { usePremium } from '@/features/premium/use-premium';
import { TabHeader } from '@/navigation/tab-header';
import { EmptyState, ErrorState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { ScreenSkeleton } from '@/ui/skeleton';
import { ClearHistoryDialog } from './clear-history-dialog';
import { Composer } from './composer';
import { Consent } from './consent';
import { Conversation } from './conversation';
import { useAsk } from './use-ask';

const RECENT_MESSAGES = 6;

export function AskAiScreen(): ReactNode {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { hasPremium, unlock } = usePremium();
  const { aiConsentAt } = useSettings();
  const { data: messages, isError, refetch, fetchNextPage } = useNewestRecords('messages');
  const asking = useAsk(messages);
  const [hasDeclined, setDeclined] = useState(false);
  const [isClearing, setClearing] = useState(false);

  const header = (actions?: ReactNode): ReactNode => (
    <TabHeader title={t('tabs.AskAi')} eyebrow={t('assistant.eyebrow')} actions={actions} />
  );
  if (!hasPremium) {
    return (
      <Screen width="wide" header={header()}>
        <HeroCard>
          <EmptyState
            icon="lock"
            title={t('assistant.locked.title')}
            message={t('assistant.locked.message')}
            action={{ label: t('assistant.locked.action'), onPress: () => unlock('chat') }}
          />
        </HeroCard>
      </Screen>
    );
  }
  if (!messages) {
    return (
      <Screen header={header()}>
        {isError ? <ErrorState onRetry={() => void refetch()} /> : <ScreenSkeleton />}
      </Screen>
    );
  }
  if (aiConsentAt === null && !hasDeclined && messages.length === 0) {
    return <Consent header={header()} onDecline={() => setDeclined(true)} />;
  }

  const clearButton = messages.length > 0 && (
    <IconButton
      icon="trash-2"
      variant="plain"
      label={t('assistant.clear.open')}
      disabled={asking.isPending}
      onPress={() => setClearing(true)}
    />
  );
  return (
    <Screen
      scroll={false}
      header={header(clearButton)}
      footer={
        <Composer
          justAsked={messages.slice(0, RECENT_MESSAGES).map(({ text }) => text)}
          isBusy={asking.isPending}
          onAsk={(text) => asking.mutate({ id: newId(), text })}
        />
      }
    >
      <Conversation messages={messages} asking={asking} loadMore={() => void fetchNextPage()} />
      <ClearHistoryDialog visible={isClearing} onClose={() => setClearing(false)} />
    </Screen>
  );
}
