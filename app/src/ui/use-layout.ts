import { useWindowDimensions } from 'react-native';

interface Layout {
  /** A small phone, a column of a small tablet, or anything larger under large text. */
  isNarrow: boolean;
  /** Text so large for its column that decoration must give way. */
  isCramped: boolean;
  /** A phone on its side, a zoomed window or large text: little can stay pinned in view. */
  isShort: boolean;
  /** A tablet: the side rail, two columns, a list beside its detail. */
  isWide: boolean;
  /** A tablet on its side, with room for the rail's labels beside their icons. */
  isExtraWide: boolean;
  fontScale: number;
}

/** What the rail and the gaps take from a tablet's two columns. */
const TABLET_CHROME = 70;

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= 768;
  const columnWidth = isWide ? (width - TABLET_CHROME) / 2 : width;
  return {
    isNarrow: columnWidth / fontScale < 370,
    isCramped: columnWidth / fontScale < 260,
    isShort: height / fontScale < 480,
    isWide,
    isExtraWide: width >= 1024,
    fontScale,
  };
}
