import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { useColors } from '../theme';
import { RADIUS, TARGET } from '../tokens';
import { Touchable } from '../touchable';

/** A row of seven cells has no room for more. */
export const CELL_MAX_FONT_SCALE = 1.4;

interface Props {
  text: string;
  label: string;
  /** A letter above the figure. */
  caption?: string;
  columns: number;
  selected: boolean;
  highlighted?: boolean;
  marked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One day, hour or minute in a picker's grid. */
export function PickCell(props: Props): ReactNode {
  const { text, label, caption, columns, selected, highlighted, marked, disabled, onPress } = props;
  const { ember, emberLine } = useColors();
  const restingColor = highlighted ? 'ember' : 'ink';
  return (
    <Touchable
      aria-label={label}
      chosen={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}
    >
      {caption ? (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}>
          {caption}
        </Text>
      ) : null}
      <View style={[styles.disc, selected && { backgroundColor: ember }]}>
        <Text
          variant="smallStrong"
          color={selected ? 'onEmber' : restingColor}
          maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
          tabular
        >
          {text}
        </Text>
        {marked && !selected && <View style={[styles.dot, { backgroundColor: emberLine }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  disc: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 17 },
  dot: { position: 'absolute', bottom: 2, width: 4, height: 4, borderRadius: 2 },
});
