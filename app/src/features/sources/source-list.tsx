import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WearableRows } from '@/features/wearables/wearable-rows';
import { SectionLabel } from '@/ui/section-label';
import { DeviceRows } from './device-rows';

export function SourceList(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('sources.onDevice')}</SectionLabel>
      <DeviceRows />
      <SectionLabel>{t('sources.services')}</SectionLabel>
      <WearableRows />
    </>
  );
}
