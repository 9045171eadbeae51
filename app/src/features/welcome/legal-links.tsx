import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline } from '@/ui/stack';
import { TextLink } from '@/ui/text-link';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Inline style={styles.links}>
      {(['terms', 'privacy'] as const).map((page) => (
        <TextLink
          key={page}
          label={t(`welcome.${page}`)}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', marginTop: -6 } });
