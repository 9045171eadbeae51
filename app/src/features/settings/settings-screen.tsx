import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/data/hooks/use-session';
import { BackHeader } from '@/navigation/back-header';
import { Screen } from '@/ui/screen';
import { Columns } from '@/ui/split-view';
import { Text } from '@/ui/text';
import { AboutRows } from './about-rows';
import { AccountCard } from './account-card';
import { AccountRows } from './account-rows';
import { DataRows } from './data-rows';
import { DayPreferences, GeneralPreferences } from './preferences';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useUser();
  return (
    <Screen width="wide" header={<BackHeader title={t('common.settings')} />}>
      <Columns
        start={
          <>
            <AccountCard />
            <DataRows />
            <DayPreferences />
          </>
        }
        end={
          <>
            <GeneralPreferences />
            <AboutRows />
            <AccountRows />
          </>
        }
      />
      <Text selectable variant="caption" color="muted" align="center">
        {t('settings.colophon', { version: Constants.expoConfig?.version ?? '', id })}
      </Text>
    </Screen>
  );
}
