import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WearableRows } from '@/features/wearables/wearable-rows';
import { SectionLabel } from '@/ui/section-label';
import { Columns } from '@/ui/split-view';
import { DeviceRows } from './device-rows';

export function SourceList({ inColumns }: { inColumns?: boolean }): ReactNode {
  const { t } = useTranslation();
  const onDevice = (
    <>
      <SectionLabel>{t('sources.onDevice')}</SectionLabel>
      <DeviceRows />
    </>
  );
  const services = (
    <>
      <SectionLabel>{t('sources.services')}</SectionLabel>
      <WearableRows />
    </>
  );
  return inColumns ? (
    <Columns start={onDevice} end={services} />
  ) : (
    <>
      {onDevice}
      {services}
    </>
  );
}
