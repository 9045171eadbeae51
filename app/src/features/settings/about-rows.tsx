import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LEGAL_PAGES } from '@/navigation/routes';
import { Row, RowGroup } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';

export function AboutRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t('settings.about')}</SectionLabel>
      <RowGroup>
        {LEGAL_PAGES.map((page) => (
          <Row
            key={page}
            chevron
            title={t(`legal.${page}.title`)}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </RowGroup>
    </>
  );
}
