import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { AmountSheet } from './amount-sheet';
import type { HabitDay } from './habit-row';
import { useEntryEdits } from './use-entry-edits';

/** Minus on an empty day logs 0, which counts in patterns. Minus on 0 empties the day. */
export function AmountStepper({ habit, day, entry }: HabitDay): ReactNode {
  const { t } = useTranslation();
  const { inset, emberSoft } = useColors();
  const { step, clear } = useEntryEdits(habit, day.date);
  const [isTyping, setTyping] = useState(false);
  const { name, unit } = habit;
  const amount = entry?.amount == null ? null : format.number(entry.amount, 3);
  const spoken = amount
    ? t('habits.row.amount', { amount, unit: unit ?? '' })
    : t('habits.row.notLogged');

  return (
    <Inline gap={0} style={[styles.track, { backgroundColor: amount ? emberSoft : inset }]}>
      <IconButton
        variant="plain"
        icon="minus"
        label={t('habits.row.less', { name })}
        onPress={() => (entry?.amount === 0 ? clear(entry) : step(-1))}
      />
      <Touchable
        aria-label={t('habits.row.enterAmount', { name, amount: spoken })}
        onPress={() => setTyping(true)}
        style={styles.amount}
      >
        {amount ? (
          <Text variant="heading" tabular>
            {amount}
          </Text>
        ) : (
          <Icon name="edit-3" size={15} color="muted" />
        )}
      </Touchable>
      <IconButton
        variant="plain"
        icon="plus"
        label={t('habits.row.more', { name })}
        onPress={() => step(1)}
      />
      {isTyping && (
        <AmountSheet habit={habit} day={day} entry={entry} onClose={() => setTyping(false)} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill },
  amount: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
