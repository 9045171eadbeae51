import { QUESTION_LIMITS } from '@dawnline/core/api/assistant';
import { answerIdOf, hasFailed, type ChatMessage } from '@dawnline/core/records/assistant';
import keyBy from 'lodash/keyBy.js';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { failureCode } from '@/data/api/api-error';
import { useSyncStatus } from '@/data/hooks/use-session';
import { errorMessage } from '@/i18n/error-message';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/stack';
import { GAP } from '@/ui/tokens';
import { AnswerBubble, FailureBubble, QuestionBubble, TypingBubble } from './bubbles';
import type { Asking, Question } from './use-ask';

const QUESTIONS_PER_PAGE = 10;

interface ResponseProps {
  question: Question;
  answer: ChatMessage | undefined;
  asking: Asking;
}

function Response({ question: { id, text }, answer, asking }: ResponseProps): ReactNode {
  const { t } = useTranslation();
  const { serverTime } = useSyncStatus();
  const attempt = asking.variables?.id === id ? asking : null;
  if (answer?.status === 'ready') return <AnswerBubble answer={answer} />;
  const isStuck = answer ? hasFailed(answer, serverTime) : attempt?.isError;
  if (!isStuck || attempt?.isPending) return <TypingBubble />;
  const reason = (error: Error): string =>
    failureCode(error) === 'rateLimited'
      ? t('assistant.dailyLimit', { limit: QUESTION_LIMITS.perDay })
      : errorMessage(error);
  return (
    <FailureBubble
      message={attempt?.error ? reason(attempt.error) : t('assistant.noAnswer')}
      onRetry={() => asking.mutate({ id, text })}
    />
  );
}

interface Props {
  /** Newest first. */
  messages: ChatMessage[];
  asking: Asking;
  loadMore: () => void;
}

export function Conversation({ messages, asking, loadMore }: Props): ReactNode {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const lastTurnTop = useRef(0);
  const [paging, setPaging] = useState({ count: QUESTIONS_PER_PAGE, whileLastWas: '' });
  const byId = keyBy(messages, 'id');
  const unsynced = asking.variables && !byId[asking.variables.id] ? [asking.variables] : [];
  const questions = [...messages.filter(({ role }) => role === 'user').reverse(), ...unsynced];
  const lastId = questions.at(-1)?.id ?? '';

  // Someone who is reading earlier messages is left where they are, until they ask again.
  const showLastTurn = (): void => {
    if (paging.whileLastWas !== lastId)
      scroller.current?.scrollTo({ y: lastTurnTop.current, animated: false });
  };
  const placeTurn = (id: string, { nativeEvent }: LayoutChangeEvent): void => {
    if (id !== lastId) return;
    lastTurnTop.current = nativeEvent.layout.y;
    showLastTurn();
  };
  const showEarlier = (): void => {
    setPaging({ count: paging.count + QUESTIONS_PER_PAGE, whileLastWas: lastId });
    loadMore();
  };
  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={t('assistant.conversation')}
      aria-live="polite"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={showLastTurn}
      onLayout={showLastTurn}
    >
      {questions.length === 0 && (
        <EmptyState
          icon="message-square"
          title={t('assistant.empty.title')}
          message={t('assistant.empty.message')}
        />
      )}
      {questions.length > paging.count && (
        <Button variant="plain" label={t('assistant.earlier')} onPress={showEarlier} />
      )}
      {questions.slice(-paging.count).map((question) => (
        <Stack key={question.id} onLayout={(event) => placeTurn(question.id, event)}>
          <QuestionBubble text={question.text} />
          <Response question={question} answer={byId[answerIdOf(question.id)]} asking={asking} />
        </Stack>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: GAP } });
