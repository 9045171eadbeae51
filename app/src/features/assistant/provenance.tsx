import type { ChatMessage } from '@dawnline/core/records/assistant';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { Chip, ChipRow } from '@/ui/chip';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextLink } from '@/ui/text-link';
import { TARGET } from '@/ui/tokens';
import { useOpenChip } from './use-open-chip';

interface Props extends Pick<ChatMessage, 'chips' | 'shown' | 'wordedByAi'> {
  onOpenRequests: () => void;
}

/** The rows behind a reply, and the part that a model had in it. */
export function Provenance({ chips, shown, wordedByAi, onOpenRequests }: Props): ReactNode {
  const { t } = useTranslation();
  const open = useOpenChip();
  return (
    <Stack gap={0}>
      {chips.length > 0 && (
        <>
          <Text variant="label" color="muted">
            {t('assistant.sourcesUsed')}
          </Text>
          <ChipRow wrap>
            {chips.map((chip, index) => {
              const name = chip.habit?.name ?? t(`assistant.metrics.${chip.metric}`);
              const label = t('assistant.chip', { name, dates: format.dateRange(chip) });
              return <Chip key={index} tone="ember" label={label} onPress={() => open(chip)} />;
            })}
          </ChipRow>
        </>
      )}
      <Inline wrap spread style={styles.foot}>
        {shown.length > 0 && (
          <TextLink label={t('assistant.shown.open')} onPress={onOpenRequests} />
        )}
        {!wordedByAi && (
          <Text variant="caption" color="muted">
            {t(shown.length > 0 ? 'assistant.ownWords' : 'assistant.withoutAi')}
          </Text>
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ foot: { minHeight: TARGET, marginBottom: -10, rowGap: 0 } });
