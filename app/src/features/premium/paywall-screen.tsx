import type { ReactNode } from 'react';
import { BackHeader } from '@/navigation/back-header';
import { Screen } from '@/ui/screen';

export function PaywallScreen(): ReactNode {
  return <Screen header={<BackHeader />} />;
}
