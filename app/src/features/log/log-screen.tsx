import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/navigation/tab-header';
import { Screen } from '@/ui/screen';

export function LogScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      width="wide"
      header={<TabHeader title={t('tabs.Log')} eyebrow={t('common.appName')} />}
    />
  );
}
