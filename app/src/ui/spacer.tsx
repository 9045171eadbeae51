import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from './use-layout';

/** Pushes what follows down to the thumb on a phone. On a tablet it would be stranded there. */
export function Spacer(): ReactNode {
  return <View style={{ flexGrow: useLayout().isWide ? 0 : 1 }} />;
}
