import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './button';
import { Text } from './text';
import { TARGET } from './tokens';
import { Touchable } from './touchable';

export function TextLink({ label, onPress }: Action): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Text variant="caption" color="muted" style={styles.text}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textDecorationLine: 'underline' },
});
