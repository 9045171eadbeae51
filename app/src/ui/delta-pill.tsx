import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from './pill';

interface Props {
  /** Rounded as it is shown, so that 0 means no visible change. */
  change: number;
  /** Null where neither way is better. */
  better: 'higher' | 'lower' | null;
  amount: (size: number) => string;
}

/** The arrow says up or down, and the colour says better or worse. */
export function DeltaPill({ change, better, amount }: Props): ReactNode {
  const { t } = useTranslation();
  if (change === 0) return <Pill label={t('common.delta.same')} />;
  const direction = change > 0 ? 'higher' : 'lower';
  const judged = direction === better ? 'better' : 'worse';
  const label = amount(Math.abs(change));
  return (
    <View accessible role="img" aria-label={t(`common.delta.${direction}`, { amount: label })}>
      <Pill label={label} mark={change > 0 ? 'up' : 'down'} tone={better ? judged : 'neutral'} />
    </View>
  );
}
