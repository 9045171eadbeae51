import type { PremiumFeature } from '@dawnline/core/premium/gates';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useHasPremium } from './use-has-premium';

interface Premium {
  hasPremium: boolean;
  /** Runs `proceed` at once with Premium. Otherwise opens the Paywall, and runs it after a purchase. */
  unlock: (feature: PremiumFeature, proceed?: () => void) => void;
}

export function usePremium(): Premium {
  const navigation = useNavigation();
  const hasPremium = useHasPremium();
  const waiting = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const proceed = waiting.current;
      waiting.current = undefined;
      if (hasPremium) proceed?.();
    }, [hasPremium]),
  );

  const unlock: Premium['unlock'] = (feature, proceed) => {
    if (hasPremium) return proceed?.();
    waiting.current = proceed;
    navigation.navigate('Paywall', { feature });
  };
  return { hasPremium, unlock };
}
