import type { ModelRequest } from '@dawnline/core/records/assistant';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/card';
import { SectionLabel } from '@/ui/section-label';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextLink } from '@/ui/text-link';

function Request({ purpose, input, instructions }: ModelRequest): ReactNode {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  return (
    <>
      <SectionLabel>{t(`assistant.shown.${purpose}`)}</SectionLabel>
      <Card>
        <Text variant="small" selectable>
          {input}
        </Text>
        {isWhole ? (
          <Text variant="caption" color="muted" selectable>
            {instructions}
          </Text>
        ) : (
          <TextLink label={t('assistant.shown.instructions')} onPress={() => setWhole(true)} />
        )}
      </Card>
    </>
  );
}

interface Props {
  requests: ModelRequest[];
  onClose: () => void;
}

export function ModelRequestsSheet({ requests, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('assistant.shown.title')} onClose={onClose}>
      <Text color="muted">{t('assistant.shown.intro')}</Text>
      {requests.map((request, index) => (
        <Request key={index} {...request} />
      ))}
    </Sheet>
  );
}
