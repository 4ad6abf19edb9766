// One family per weight: Android falls back to the system font when a custom font is given a fontWeight.
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { FrankRuhlLibre_700Bold } from '@expo-google-fonts/frank-ruhl-libre/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_600SemiBold_Italic } from '@expo-google-fonts/fraunces/600SemiBold_Italic';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { Lora_600SemiBold_Italic } from '@expo-google-fonts/lora/600SemiBold_Italic';
import { NotoSerifHebrew_400Regular } from '@expo-google-fonts/noto-serif-hebrew/400Regular';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';

export const FONT_FILES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  FrankRuhlLibre_700Bold,
  Fraunces_600SemiBold,
  Fraunces_600SemiBold_Italic,
  Lora_600SemiBold,
  Lora_600SemiBold_Italic,
  NotoSerifHebrew_400Regular,
  Rubik_400Regular,
  Rubik_500Medium,
};

export type FontFamily = keyof typeof FONT_FILES;
