import { WEARABLE_NAMES } from '@dawnline/core/sources/makers';
import { isWearableProvider } from '@dawnline/core/sources/providers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { WearablePage } from '@/features/wearables/wearable-page';
import { BackHeader } from '@/navigation/back-header';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/ui/screen';
import { Columns } from '@/ui/split-view';
import { useLayout } from '@/ui/use-layout';
import { DevicePage } from './device-page';
import { SourceList } from './source-list';

export function SourceDetailScreen({ route }: ScreenProps<'SourceDetail'>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { health } = useServices();
  const { provider } = route.params;
  const [name, page] = isWearableProvider(provider)
    ? [WEARABLE_NAMES[provider], <WearablePage key={provider} provider={provider} />]
    : [
        t(`sources.${health.store}.${provider === 'watch' ? 'watch' : 'name'}`),
        <DevicePage key={provider} provider={provider} />,
      ];
  return (
    <Screen width="wide" header={<BackHeader title={name} />}>
      <Columns start={isWide && <SourceList />} end={page} />
    </Screen>
  );
}
