import { makerOf } from '@dawnline/core/sources/makers';
import type { Origin } from '@dawnline/core/sources/providers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/ui/text';

/** Goes beneath any figure worked out from these origins. */
export function GarminCredit({ origins }: { origins: readonly Origin[] }): ReactNode {
  const { t } = useTranslation();
  if (!origins.some((origin) => makerOf(origin) === 'garmin')) return null;
  return (
    <Text variant="caption" color="muted" align="center">
      {t('origins.garminCredit')}
    </Text>
  );
}
