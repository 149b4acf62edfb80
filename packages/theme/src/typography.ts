/** One family per weight, because Android does not select a weight within a loaded family. */
export const fontFamilies = {
  serif: 'CormorantGaramond_600SemiBold',
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
} as const;

export const textStyles = {
  brand: { fontFamily: fontFamilies.serif, fontSize: 60, lineHeight: 66 },
  display: { fontFamily: fontFamilies.serif, fontSize: 44, lineHeight: 48 },
  title: { fontFamily: fontFamilies.serif, fontSize: 34, lineHeight: 40 },
  section: { fontFamily: fontFamilies.serif, fontSize: 24, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof textStyles;
