import { createContext, use } from 'react';
import { LIGHT, type Palette } from './palette';

export const PaletteContext = createContext(LIGHT);

export function useColors(): Palette {
  return use(PaletteContext);
}
