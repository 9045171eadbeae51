import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { BackHeader } from '@/navigation/back-header';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SourceList } from './source-list';

export function ConnectSourcesScreen({
  navigation,
  route,
}: ScreenProps<'ConnectSources'>): ReactNode {
  const { t } = useTranslation();
  const hasSource = useRecords('connections').data?.some(({ status }) => status === 'connected');
  const isOnboarding = route.params?.onboarding === true;
  return (
    <Screen
      width="wide"
      header={<BackHeader title={t('sources.title')} />}
      footer={
        isOnboarding && (
          <Button
            label={t(hasSource ? 'common.continue' : 'sources.skip')}
            variant={hasSource ? 'primary' : 'secondary'}
            onPress={() => navigation.popTo('Tabs')}
          />
        )
      }
    >
      {isOnboarding && <Text color="muted">{t('sources.intro')}</Text>}
      <SourceList inColumns />
    </Screen>
  );
}
