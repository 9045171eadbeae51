import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TARGET } from '@/ui/tokens';

interface Props {
  title?: string;
  /** A cross in place of the arrow, for a screen that rose from below. */
  close?: boolean;
  trailing?: ReactNode;
  onBack?: () => void;
}

export function BackHeader({ title, close, trailing, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Inline>
      <View style={styles.side}>
        {(onBack ?? navigation.canGoBack()) && (
          <IconButton
            icon={close ? 'x' : 'chevron-left'}
            label={t(close ? 'common.close' : 'common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      {title ? (
        <Text
          variant="heading"
          align="center"
          heading={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.end]}>{trailing}</View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  end: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
