import type { ReactNode } from 'react';
import { BackHeader } from '@/navigation/back-header';
import { Screen } from '@/ui/screen';

export function WorkoutDetailScreen(): ReactNode {
  return <Screen header={<BackHeader />} />;
}
