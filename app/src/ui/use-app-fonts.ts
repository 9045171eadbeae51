import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { ICON_FONTS } from './icon';
import { FONT } from './tokens';

/** True once loading is over. If it failed, the system's font stands in. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONT.regular]: Inter_400Regular,
    [FONT.semibold]: Inter_600SemiBold,
    [FONT.bold]: Inter_700Bold,
    [FONT.heavy]: Inter_800ExtraBold,
    ...ICON_FONTS,
  });
  return loaded || error !== null;
}
