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

export function AppText({
  variant = 'body',
  color = 'text',
  size = TEXT_VARIANTS[variant].fontSize,
  align,
  style,
  ...textProps
}: AppTextProps): JSX.Element {
  const { colors } = useTheme();
  const lineHeight = Math.round(size * LINE_HEIGHT_RATIO);
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: TEXT_VARIANTS[variant].fontFamily,
    fontSize: size,
    textAlign: align,
    // A fixed line height does not shrink, so iOS could find no font size that fits.
    ...(textProps.adjustsFontSizeToFit
      ? { paddingVertical: (lineHeight - size) / 2 }
      : { lineHeight }),
  };
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...textProps} />;
}
