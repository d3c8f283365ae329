import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heading: 'BarlowSemiCondensed_600SemiBold',
  title: 'BarlowSemiCondensed_700Bold',
} as const;

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  BarlowSemiCondensed_600SemiBold,
  BarlowSemiCondensed_700Bold,
};
