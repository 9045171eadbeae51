import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/data/hooks/use-session';
import { BackHeader } from '@/navigation/back-header';
import type { ScreenProps } from '@/navigation/routes';
import { RowCard } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SectionLabel } from '@/ui/section-label';
import { Skeleton } from '@/ui/skeleton';
import { AwaitingServer } from '../settings/awaiting-server';
import { PasskeyList } from './passkey-list';
import { usePasskeys } from './use-passkeys';

export function SignInMethodsScreen({ navigation }: ScreenProps<'SignInMethods'>): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const list = usePasskeys();
  return (
    <Screen width="form" header={<BackHeader title={t('passkeys.title')} />}>
      <SectionLabel>{t('passkeys.email.heading')}</SectionLabel>
      {email === null ? (
        <RowCard
          chevron
          icon="mail"
          title={t('passkeys.email.add')}
          subtitle={t('passkeys.email.addText')}
          onPress={() => navigation.navigate('AddEmail')}
        />
      ) : (
        <RowCard icon="mail" title={t('passkeys.email.receivesCodes')} subtitle={email} />
      )}
      <SectionLabel>{t('passkeys.heading')}</SectionLabel>
      {list.data ? (
        <PasskeyList passkeys={list.data.passkeys} />
      ) : (
        <AwaitingServer query={list} skeleton={<Skeleton height={66} />} />
      )}
    </Screen>
  );
}
