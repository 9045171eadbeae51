import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';
import { SignOutRow } from './sign-out-row';

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t('settings.account')}</SectionLabel>
      <RowGroup>
        <Row
          chevron
          icon="key"
          title={t('passkeys.title')}
          onPress={() => navigation.navigate('SignInMethods')}
        />
        <SignOutRow />
        <Row
          chevron
          destructive
          icon="trash-2"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
