import { QUESTION_LIMITS } from '@dawnline/core/api/assistant';
import difference from 'lodash/difference.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/data/hooks/use-device';
import { Chip, ChipRow } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { OutlinedInput } from '@/ui/outlined-input';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { useSuggestions } from './use-suggestions';

interface Props {
  /** These are not suggested again. */
  justAsked: string[];
  isBusy: boolean;
  onAsk: (text: string) => void;
}

export function Composer({ justAsked, isBusy, onAsk }: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide, isShort, isCramped } = useLayout();
  const isOnline = useOnline();
  const suggestions = difference(useSuggestions(), justAsked);
  const [draft, setDraft] = useState('');
  const [isFocused, setFocused] = useState(false);
  const question = draft.trim();
  const isTooLong = question.length > QUESTION_LIMITS.length;
  const canSend = isOnline && !isBusy && question !== '' && !isTooLong;
  const send = (): void => {
    if (!canSend) return;
    onAsk(question);
    setDraft('');
  };
  const canShowSuggestions = !isShort || (justAsked.length === 0 && !isFocused);

  return (
    <Stack gap={6}>
      {!isOnline && (
        <Notice
          icon="wifi-off"
          title={t('common.needsConnection')}
          message={t('assistant.offline')}
        />
      )}
      {isOnline && draft === '' && canShowSuggestions && (
        <ChipRow key={suggestions.join()} wrap={isWide && !isShort}>
          {suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => !isBusy && onAsk(text)} />
          ))}
        </ChipRow>
      )}
      {isTooLong && (
        <Notice
          tone="worse"
          icon="alert-circle"
          message={t('assistant.tooLong', { limit: QUESTION_LIMITS.length })}
        />
      )}
      <Text variant="caption" color="muted" align="center">
        {t('common.informational')}
      </Text>
      <OutlinedInput
        aria-label={t('assistant.input')}
        placeholder={t(isCramped ? 'assistant.shortPlaceholder' : 'assistant.input')}
        enterKeyHint="send"
        borderRadius={RADIUS.pill}
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={send}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        trailing={
          <View style={styles.sendButton}>
            <IconButton
              icon="arrow-up"
              variant="filled"
              label={t('assistant.send')}
              disabled={!canSend}
              onPress={send}
            />
          </View>
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ sendButton: { padding: 5 } });
