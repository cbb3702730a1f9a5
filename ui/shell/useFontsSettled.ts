import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import { FONT } from '../../theme';

const FONT_FILES = {
  [FONT.regular]: Figtree_400Regular,
  [FONT.semiBold]: Figtree_600SemiBold,
  [FONT.bold]: Figtree_700Bold,
  [FONT.heavy]: Figtree_800ExtraBold,
};

/** True once the app's fonts have loaded, or have failed and left the system's in their place. */
export function useFontsSettled(): boolean {
  const [hasFonts, error] = useFonts(FONT_FILES);
  return hasFonts || error !== null;
}
