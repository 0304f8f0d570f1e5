import type { JSX } from 'react';
import type { ColorName } from '../../../theme';
import { AppText } from '../../ui/AppText';

interface FittedTextProps {
  text: string;
  color: ColorName;
  maxFontSize: number;
  /** The width that is available. */
  width: number;
}

/** The mean width of a bold character. */
const CHARACTER_WIDTH_EM = 0.6;

/** One bold line that shrinks with its length, because the end of a label tells straps apart. */
export function FittedText({ text, color, maxFontSize, width }: FittedTextProps): JSX.Element {
  return (
    <AppText
      variant="display"
      color={color}
      size={Math.min(maxFontSize, width / (text.length * CHARACTER_WIDTH_EM))}
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
    >
      {text}
    </AppText>
  );
}
