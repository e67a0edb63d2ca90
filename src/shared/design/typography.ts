import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

/** Loaded before the first screen. An icon would load its own font, but is blank until then. */
export const fontSources = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_800ExtraBold,
  MaterialDesignIcons,
};

/** Android cannot select a weight within a runtime-loaded family, so each weight is a family. */
export const fontFamilies = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  extraBold: 'Figtree_800ExtraBold',
} satisfies Record<string, keyof typeof fontSources>;

export const textVariants = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  headline: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  subheadline: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.25,
  },
  section: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 26 },
  compactFigure: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 16 },
};

export type TextVariant = keyof typeof textVariants;
