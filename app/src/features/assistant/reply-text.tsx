import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { FONT } from '@/ui/tokens';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

const wordsOnly: RenderFunction = ({ key }, children) => (
  <NativeText key={key}>{children}</NativeText>
);

const RULES: RenderRules = {
  body: ({ key }, children) => (
    <Stack key={key} gap={6}>
      {children}
    </Stack>
  ),
  paragraph: ({ key }, children) => (
    <Text key={key} selectable>
      {children}
    </Text>
  ),
  strong: ({ key }, children) => (
    <NativeText key={key} style={styles.strong}>
      {children}
    </NativeText>
  ),
  em: ({ key }, children) => (
    <Text key={key} variant="caption" color="muted">
      {children}
    </Text>
  ),
  // A value never wraps apart from its unit, nor a range at its dash.
  text: ({ content }) =>
    content.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`).replace(/\d–/g, `$&${WORD_JOINER}`),
  textgroup: wordsOnly,
  // An address could carry health data away, so nothing is loaded and nothing opens.
  link: wordsOnly,
  blocklink: wordsOnly,
  image: () => null,
};

export function ReplyText({ children }: { children: string }): ReactNode {
  return <Markdown rules={RULES}>{children}</Markdown>;
}

const PREVIEW_RULES: RenderRules = {
  ...RULES,
  paragraph: ({ key }, children) => (
    <Text key={key} numberOfLines={2}>
      {children}
    </Text>
  ),
};

export function ReplyPreview({ children }: { children: string }): ReactNode {
  return <Markdown rules={PREVIEW_RULES}>{children}</Markdown>;
}

const styles = StyleSheet.create({ strong: { fontFamily: FONT.bold } });
