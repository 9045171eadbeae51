import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { LIGHT } from './palette';
import { Row, type RowProps } from './row';
import { useColors } from './theme';
import { RADIUS } from './tokens';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The web has a prop of its own for the thumb of a switch that is on. */
const THUMB = { thumbColor: LIGHT.surface, activeThumbColor: LIGHT.surface };

export function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactNode {
  const { emberLine, outline } = useColors();
  return (
    <View>
      <Row
        {...row}
        action={
          <View
            style={[
              styles.track,
              { backgroundColor: value ? emberLine : outline },
              disabled && styles.disabled,
            ]}
          >
            <Switch
              {...THUMB}
              aria-label={row.title}
              value={value}
              onValueChange={onChange}
              disabled={disabled}
              trackColor={{ true: emberLine, false: outline }}
            />
          </View>
        }
      />
      {/* A switch alone is a small target, so its words toggle it too. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Rounds Material's thin track out into a pill.
  track: { padding: 3, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.35 },
  words: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 80 },
});
