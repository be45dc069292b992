import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { useFonts } from 'expo-font';

/** True once the bundled fonts have loaded, or failed and left the system font in their place. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Nunito_700Bold,
    Nunito_800ExtraBold,
    Nunito_900Black,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
