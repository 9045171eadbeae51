import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TONES, type Tone } from './palette';
import { Inline } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS } from './tokens';

const MARKS = {
  dot: 'M5 .5a4.5 4.5 0 1 0 .01 0z',
  up: 'M5 .5 10 9.5H0z',
  down: 'M5 9.5 0 .5h10z',
};

interface Props {
  label: string;
  tone?: Tone;
  mark?: keyof typeof MARKS;
}

export function Pill({ label, tone = 'neutral', mark }: Props): ReactNode {
  const colors = useColors();
  const { text, fill } = TONES[tone];
  return (
    <Inline gap={5} style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {mark && (
        <Svg aria-hidden width={9} height={9} viewBox="0 0 10 10">
          <Path d={MARKS[mark]} fill={colors[text]} />
        </Svg>
      )}
      <Text variant="captionStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
