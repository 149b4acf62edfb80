import { fontFamilies } from '@duvak/theme';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { useFonts } from 'expo-font';

/** Returns true once the fonts have loaded or failed; the system font replaces a failed one. */
export function useAppFonts() {
  const [areLoaded, error] = useFonts({
    [fontFamilies.serif]: CormorantGaramond_600SemiBold,
    [fontFamilies.regular]: Geist_400Regular,
    [fontFamilies.medium]: Geist_500Medium,
    [fontFamilies.semibold]: Geist_600SemiBold,
  });
  return areLoaded || error !== null;
}
