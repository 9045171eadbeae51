import type { SourceConnection } from '@dawnline/core/records/connection';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthState } from '@/health/import/state';
import type { Tone } from '@/ui/palette';
import { Pill } from '@/ui/pill';

export type SourceStatus = SourceConnection['status'] | HealthState['status'];

const TONES: Record<SourceStatus, Tone> = {
  notConnected: 'neutral',
  checking: 'neutral',
  missing: 'neutral',
  connected: 'better',
  outdated: 'caution',
  denied: 'worse',
  error: 'worse',
};

export function StatusPill({ status }: { status: SourceStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`sources.status.${status}`)} tone={TONES[status]} />;
}
