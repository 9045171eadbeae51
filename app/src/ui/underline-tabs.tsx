import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './segmented';
import { Text } from './text';
import { useColors } from './theme';
import { TARGET } from './tokens';
import { Touchable } from './touchable';

export function UnderlineTabs<T extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactNode {
  const colors = useColors();
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, { borderColor: colors.hairline }]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isChosen && { borderColor: colors.ink }]}
          >
            <Text variant="strong" color={isChosen ? 'ink' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
