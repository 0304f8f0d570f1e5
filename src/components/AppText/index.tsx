import type { JSX } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  LINE_HEIGHT_RATIO,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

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
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: TEXT_VARIANTS[variant].fontFamily,
    fontSize: size,
    // A fixed line height does not shrink, so iOS would find no font size that fits.
    lineHeight: textProps.adjustsFontSizeToFit ? undefined : Math.round(size * LINE_HEIGHT_RATIO),
    textAlign: align,
  };
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...textProps} />;
}
