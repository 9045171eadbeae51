import { QUESTION_LIMITS } from '@dawnline/core/api/assistant';
import difference from 'lodash/difference.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useOnline } from '@/data/hooks/use-device';
import { Chip, ChipRow } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { FONT, RADIUS, TARGET } from '@/ui/tokens';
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
  const colors = useColors();
  const { isWide, isShort } = useLayout();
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
  const hasRoomToSuggest = !isShort || justAsked.length === 0;
  const borderColor = isFocused ? colors.ink : colors.hairline;

  return (
    <Stack gap={6}>
      {!isOnline && (
        <Notice
          icon="wifi-off"
          title={t('common.needsConnection')}
          message={t('assistant.offline')}
        />
      )}
      {isOnline && draft === '' && hasRoomToSuggest && (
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
      <Inline gap={4} style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          aria-label={t('assistant.input')}
          placeholder={t('assistant.input')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.emberLine}
          enterKeyHint="send"
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={send}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { color: colors.ink }]}
        />
        <IconButton
          icon="arrow-up"
          variant="filled"
          label={t('assistant.send')}
          disabled={!canSend}
          onPress={send}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderRadius: RADIUS.pill, padding: 4, paddingLeft: 18 },
  // The field's own border shows focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    fontFamily: FONT.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
