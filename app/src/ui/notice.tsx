import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from './button';
import { Icon, type IconName } from './icon';
import { TONES, type Tone } from './palette';
import { Inline, Stack } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS } from './tokens';
import { useLayout } from './use-layout';

interface Props {
  icon: IconName;
  title?: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

/** With less room than this for the words, the action moves beneath them. */
const MIN_WORDS_WIDTH = 180;

export function Notice({ icon, title, message, tone = 'neutral', action }: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useLayout();
  const { text, fill } = TONES[tone];
  return (
    <Inline
      wrap
      role={tone === 'worse' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Inline gap={12} style={[styles.body, { flexBasis: MIN_WORDS_WIDTH * fontScale }]}>
        <Icon name={icon} color={text} />
        <Stack gap={1} style={styles.words}>
          {title ? <Text variant="smallStrong">{title}</Text> : null}
          <Text variant="small">{message}</Text>
        </Stack>
      </Inline>
      {action && <Button small variant="secondary" {...action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: 15,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  body: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  words: { flex: 1 },
});
