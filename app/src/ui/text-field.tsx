import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { FIELD_HEIGHT, Field, type FieldProps } from './field';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS } from './tokens';
import { useLayout } from './use-layout';

interface Props extends FieldProps, Omit<TextInputProps, keyof FieldProps | 'ref'> {
  unit?: string;
  ref?: Ref<NativeTextInput>;
}

const UNIT_LETTER_WIDTH = 8;
const UNIT_INSET = 14;

export function TextField({ label, error, hint, unit, style, ...input }: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useLayout();
  const unitWidth = (unit?.length ?? 0) * UNIT_LETTER_WIDTH * fontScale;
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          error={Boolean(error)}
          cursorColor={colors.emberLine}
          outlineStyle={styles.outline}
          contentStyle={{ paddingRight: UNIT_INSET + unitWidth }}
          style={input.multiline ? styles.manyLines : styles.oneLine}
          {...input}
        />
        {unit ? (
          <View style={styles.unit}>
            <Text variant="small" color="muted">
              {unit}
            </Text>
          </View>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  oneLine: { height: FIELD_HEIGHT },
  manyLines: { minHeight: 88 },
  outline: { borderRadius: RADIUS.button },
  unit: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: UNIT_INSET,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
