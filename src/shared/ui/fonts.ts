import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';

export const FONT_FILES = { Manrope_400Regular, Manrope_500Medium, Manrope_700Bold };

export const FONTS = {
    regular: 'Manrope_400Regular',
    medium: 'Manrope_500Medium',
    bold: 'Manrope_700Bold',
} satisfies Record<string, keyof typeof FONT_FILES>;
