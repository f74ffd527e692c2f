import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontSources = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const { regular, semibold, bold } = fontFamilies;

export const textStyles = {
  display: { fontFamily: bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.4 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  meta: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
};
