import type { ChatMessage } from '@dawnline/core/records/assistant';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { AnswerChart } from './answer-chart';
import { ModelRequestsSheet } from './model-requests-sheet';
import { Provenance } from './provenance';
import { ReplyText } from './reply-text';

const TAIL = 6;

export function QuestionBubble({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const look = [styles.question, { backgroundColor: useColors().ink }];
  return (
    <View role="group" aria-label={t('assistant.question')} style={look}>
      <Text color="onInk" selectable>
        {text}
      </Text>
    </View>
  );
}

export function AnswerBubble({ answer }: { answer: ChatMessage }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <Card label={t('assistant.answer')} style={[styles.answer, styles.full]}>
      {answer.outcome === 'referred' && (
        <Text variant="label" color="ember">
          {t('assistant.care')}
        </Text>
      )}
      <ReplyText>{answer.text}</ReplyText>
      <AnswerChart bars={answer.chart} />
      {answer.chips.length + answer.shown.length > 0 && (
        <Provenance {...answer} onOpenRequests={() => setSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <ModelRequestsSheet requests={answer.shown} onClose={() => setSheetOpen(false)} />
      )}
    </Card>
  );
}

export function TypingBubble(): ReactNode {
  const { muted } = useColors();
  const { t } = useTranslation();
  return (
    <Card style={styles.answer}>
      <Inline accessible role="progressbar" aria-label={t('assistant.typing')}>
        <ActivityIndicator aria-hidden color={muted} />
        <Text variant="small" color="muted" style={styles.typing}>
          {t('assistant.typing')}
        </Text>
      </Inline>
    </Card>
  );
}

export function FailureBubble(props: { message: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: props.onRetry };
  return <Notice tone="worse" icon="alert-circle" message={props.message} action={action} />;
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: TAIL,
  },
  answer: { alignSelf: 'flex-start', maxWidth: '95%', borderBottomLeftRadius: TAIL },
  full: { width: 560 },
  typing: { flexShrink: 1 },
});
