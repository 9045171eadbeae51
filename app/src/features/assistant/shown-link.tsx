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

export function ShownLink({ shown }: { shown: ModelRequest[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <TextLink label={t('assistant.shown.open')} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t('assistant.shown.title')} onClose={() => setOpen(false)}>
        <Text color="muted">{t('assistant.shown.intro')}</Text>
        {shown.map((request, index) => (
          <Request key={index} {...request} />
        ))}
      </Sheet>
    </>
  );
}
