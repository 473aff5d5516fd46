import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { fontFamilies } from './tokens';

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.heading]: Fredoka_600SemiBold,
    [fontFamilies.body]: Nunito_600SemiBold,
    [fontFamilies.strong]: Nunito_800ExtraBold,
  });
  return isLoaded || error !== null;
}
