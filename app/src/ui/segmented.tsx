import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Inline } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SHADOW, TARGET } from './tokens';
import { useLayout } from './use-layout';
import { Touchable } from './touchable';

export interface ChoiceProps<T> {
  label: string;
  options: readonly { value: T; label: string; locked?: boolean }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { isCramped } = useLayout();
  const raised = { backgroundColor: colors.raised, boxShadow: SHADOW.raised };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.locked ? t('common.locked', { name: option.label }) : option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isCramped && styles.paired]}
          >
            <Inline gap={4} style={[styles.face, isChosen && raised]}>
              <Text variant="smallStrong" color={isChosen ? 'ink' : 'muted'}>
                {option.label}
              </Text>
              {option.locked && <Icon name="lock" size={11} color="muted" />}
            </Inline>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.button },
  segment: { flexGrow: 1, minHeight: TARGET, padding: 3, borderRadius: RADIUS.button },
  paired: { minWidth: '50%' },
  face: { flexGrow: 1, justifyContent: 'center', padding: 4, borderRadius: RADIUS.tile },
});
