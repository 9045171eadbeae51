import { useWindowDimensions } from 'react-native';

interface Layout {
  /** A small phone, or a larger one with large text. */
  isNarrow: boolean;
  /** A tablet: the side rail, two columns, a list beside its detail. */
  isWide: boolean;
  /** A tablet on its side, with room for the rail's labels beside their icons. */
  isExtraWide: boolean;
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < 360,
    isWide: width >= 768,
    isExtraWide: width >= 1024,
    fontScale,
  };
}
