import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '@/data/hooks/use-session';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface Props {
  title: string;
  /** The small line above the title. */
  eyebrow: string;
  actions?: ReactNode;
}

export function TabHeader({ title, eyebrow, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { emberSoft } = useColors();
  // A digit here would read as a count of notifications.
  const initial = useUser()
    .email?.match(/^[a-z]/i)?.[0]
    .toUpperCase();
  return (
    <Inline gap={4}>
      <View style={styles.words}>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
          {eyebrow}
        </Text>
        <Text variant="title" heading={1}>
          {title}
        </Text>
      </View>
      {actions}
      <Touchable
        aria-label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
        style={[styles.avatar, { backgroundColor: emberSoft }]}
      >
        {initial ? (
          <Text variant="strong" color="ember" maxFontSizeMultiplier={1.3}>
            {initial}
          </Text>
        ) : (
          <Icon name="user" color="ember" />
        )}
      </Touchable>
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  avatar: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
