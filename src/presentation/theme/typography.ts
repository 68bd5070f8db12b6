import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet } from 'react-native';

// Each font is imported by its own path, because the package roots would bundle every font.
export const FONT_ASSETS = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

// Android ignores a custom family that is combined with fontWeight, so each weight is a family.
export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { medium, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = StyleSheet.create({
  timer: { fontFamily: extraBold, fontSize: 44, lineHeight: 52, fontVariant: ['tabular-nums'] },
  title: { fontFamily: extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  instruction: { fontFamily: bold, fontSize: 26, lineHeight: 35, letterSpacing: -0.3 },
  subtitle: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  amount: { fontFamily: bold, fontSize: 15, lineHeight: 22, fontVariant: ['tabular-nums'] },
  tileTitle: { fontFamily: bold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_STYLES;
