import type { ComponentProps, ReactNode } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { FIELD_HEIGHT } from './field';
import { Inline } from './stack';
import { useColors } from './theme';
import { RADIUS } from './tokens';

export interface OutlinedInputProps extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'style'
> {
  /** Always visible and vertically centred. Paper's `right` affix hides while the input is empty. */
  trailing?: ReactNode;
  borderRadius?: number;
}

export function OutlinedInput({
  trailing,
  borderRadius = RADIUS.button,
  ...inputProps
}: OutlinedInputProps): ReactNode {
  const { emberLine } = useColors();
  return (
    <TextInput
      dense
      mode="outlined"
      cursorColor={emberLine}
      maxFontSizeMultiplier={2}
      outlineStyle={{ borderRadius }}
      contentStyle={[
        styles.content,
        inputProps.multiline && styles.multiline,
        Boolean(trailing) && styles.beforeTrailing,
      ]}
      render={(nativeProps) => (
        <Inline gap={0}>
          <NativeTextInput {...nativeProps} />
          {trailing}
        </Inline>
      )}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minWidth: 0,
    // Overrides Paper's fixed height, so that the input grows with the font scale.
    height: 'auto',
    minHeight: FIELD_HEIGHT,
    paddingTop: 12,
    paddingBottom: 12,
  },
  multiline: { minHeight: 90 },
  beforeTrailing: { paddingRight: 4 },
});
