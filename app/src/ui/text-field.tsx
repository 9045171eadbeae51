import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Card } from './card';
import { FIELD_HEIGHT, Field, type FieldProps } from './field';
import { Text } from './text';
import { useColors } from './theme';
import { FONT, RADIUS } from './tokens';

interface Props extends FieldProps, Omit<TextInputProps, 'style'> {
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  unit,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactNode {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const edge = error ? colors.worse : colors.ink;
  const isEdged = isFocused || Boolean(error);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Card
        style={[
          styles.well,
          isEdged && { borderColor: edge },
          isFocused && { boxShadow: `inset 0 0 0 1px ${edge}` },
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          cursorColor={colors.emberLine}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.manyLines, { color: colors.ink }]}
        />
        {unit ? (
          <Text variant="small" color="muted">
            {unit}
          </Text>
        ) : null}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 0,
    paddingRight: 14,
    borderRadius: RADIUS.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingLeft: 14,
    paddingVertical: 12,
    fontFamily: FONT.regular,
    fontSize: 16,
    // The well shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  manyLines: { minHeight: 88, textAlignVertical: 'top' },
});
