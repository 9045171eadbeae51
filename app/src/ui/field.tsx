import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Stack } from './stack';
import { Text } from './text';

export const FIELD_HEIGHT = 50;

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error or hint beneath. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap={6} style={style}>
      <Text variant="smallStrong" color="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="small" color="worse" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
