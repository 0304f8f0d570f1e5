import type { JSX } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  LINE_HEIGHT_RATIO,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's font size, for text that scales with its container. */
  size?: number;
  align?: TextStyle['textAlign'];
}

/** Android throws for a font size of 0 or less, which a container without a height would give. */
const MIN_FONT_SIZE = 1;

export function AppText({
  variant = 'body',
  color = 'text',
  size = TEXT_VARIANTS[variant].fontSize,
  align,
  style,
  ...textProps
}: AppTextProps): JSX.Element {
  const { colors } = useTheme();
  const fontSize = size >= MIN_FONT_SIZE ? size : MIN_FONT_SIZE;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: TEXT_VARIANTS[variant].fontFamily,
    fontSize,
    textAlign: align,
    // A fixed line height does not shrink, so iOS could find no font size that fits.
    ...(textProps.adjustsFontSizeToFit
      ? { paddingVertical: (lineHeight - fontSize) / 2 }
      : { lineHeight }),
  };
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...textProps} />;
}
