import { EMAIL_CODE_LENGTH } from '@dawnline/core/api/accounts';
import times from 'lodash/times.js';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Card } from '@/ui/card';
import { Field, type FieldProps } from '@/ui/field';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { codeDigits } from './code-digits';

interface Props extends FieldProps {
  value: string;
  onChange: (digits: string) => void;
}

/** One unseen input lies over the boxes, so that paste and autofill work as in any field. */
export function CodeInput({ value, onChange, ...field }: Props): ReactNode {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const current = Math.min(value.length, EMAIL_CODE_LENGTH - 1);
  return (
    <Field {...field}>
      <View>
        <Inline gap={8} aria-hidden>
          {times(EMAIL_CODE_LENGTH, (place) => (
            <Card
              key={place}
              style={[
                styles.box,
                isFocused && place === current && { borderWidth: 2, borderColor: colors.ink },
                field.error !== undefined && { borderColor: colors.worse },
              ]}
            >
              <Text variant="value">{value[place]}</Text>
            </Card>
          ))}
        </Inline>
        <TextInput
          aria-label={field.label}
          aria-invalid={field.error !== undefined}
          value={value}
          onChangeText={(text) => onChange(codeDigits(text))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 60,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  // iOS gives no touches to a view that is any fainter.
  input: { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
});
