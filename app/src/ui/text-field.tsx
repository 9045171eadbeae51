import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './field';
import { OutlinedInput, type OutlinedInputProps } from './outlined-input';
import { Text } from './text';

interface Props extends FieldProps, Omit<OutlinedInputProps, 'error' | 'trailing'> {
  unit?: string;
}

export function TextField({ label, error, hint, unit, style, ...inputProps }: Props): ReactNode {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <OutlinedInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        error={Boolean(error)}
        trailing={
          unit ? (
            <Text variant="small" color="muted" numberOfLines={1} style={styles.unit}>
              {unit}
            </Text>
          ) : null
        }
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ unit: { maxWidth: '50%', marginRight: 14 } });
