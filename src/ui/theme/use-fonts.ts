import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

/** Whether text and icons can be drawn. A browser swaps fonts in as they arrive; a phone does not. */
export function useTextFonts(): boolean {
  const [loaded, error] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Outfit_600SemiBold,
    Outfit_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return Platform.OS === 'web' || loaded || error !== null;
}
