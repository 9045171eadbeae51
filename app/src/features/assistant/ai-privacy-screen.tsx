import { WEARABLE_NAMES } from '@dawnline/core/sources/makers';
import {
  DEVICE_PROVIDERS,
  WEARABLE_PROVIDERS,
  isWearableProvider,
} from '@dawnline/core/sources/providers';
import xor from 'lodash/xor.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { useSettings } from '@/data/hooks/use-session';
import { useSaveSettings } from '@/features/settings/use-save-settings';
import { BackHeader } from '@/navigation/back-header';
import { RowCard, RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SectionLabel } from '@/ui/section-label';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { ClearHistoryDialog } from './clear-history-dialog';
import { AiPromises } from './consent';

export function AiPrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { now } = useServices();
  const { aiConsentAt, withheldSources } = useSettings();
  const save = useSaveSettings();
  const [isClearing, setClearing] = useState(false);
  return (
    <Screen header={<BackHeader title={t('assistant.privacy.title')} />}>
      <RowGroup>
        <SwitchRow
          title={t('assistant.privacy.allow')}
          subtitle={t('assistant.privacy.allowDetail')}
          value={aiConsentAt !== null}
          onChange={(isOn) => save({ aiConsentAt: isOn ? now() : null })}
        />
      </RowGroup>
      <AiPromises />
      <SectionLabel>{t('assistant.privacy.sources')}</SectionLabel>
      <Text variant="small" color="muted">
        {t('assistant.privacy.sourcesDetail')}
      </Text>
      <RowGroup>
        {[...DEVICE_PROVIDERS, ...WEARABLE_PROVIDERS].map((source) => (
          <SwitchRow
            key={source}
            title={
              isWearableProvider(source) ? WEARABLE_NAMES[source] : t(`assistant.privacy.${source}`)
            }
            subtitle={source === 'oura' ? t('assistant.privacy.ouraDetail') : undefined}
            value={!withheldSources.includes(source)}
            onChange={() => save({ withheldSources: xor(withheldSources, [source]) })}
          />
        ))}
      </RowGroup>
      <RowCard
        destructive
        icon="trash-2"
        title={t('assistant.clear.open')}
        onPress={() => setClearing(true)}
      />
      <ClearHistoryDialog visible={isClearing} onClose={() => setClearing(false)} />
    </Screen>
  );
}
