import { colors, fontFamilies, textStyles, type ColorName, type TextVariant } from '@duvak/theme';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

const MAX_FONT_SCALE = 1.6;
const MAX_SERIF_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const textStyle = textStyles[variant];
  const isSerif = textStyle.fontFamily === fontFamilies.serif;
  return (
    <NativeText
      maxFontSizeMultiplier={isSerif ? MAX_SERIF_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        textStyle,
        { color: colors[color] },
        isSerif && styles.serif,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  serif: { fontVariant: ['lining-nums'] },
  centered: { textAlign: 'center' },
});
