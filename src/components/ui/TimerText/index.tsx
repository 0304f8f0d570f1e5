import type { JSX } from 'react';
import type { ColorName } from '../../../theme';
import { formatTimer } from '../../../utils/format';
import { AppText } from '../AppText';

interface TimerTextProps {
  seconds: number;
  size: number;
  color: ColorName;
}

/** Enough for the widest timer, in which every digit is a zero. */
const CHARACTER_WIDTH_EM = 0.64;

/** Has a fixed width, because the font's digits are proportional. */
export function TimerText({ seconds, size, color }: TimerTextProps): JSX.Element {
  const text = formatTimer(seconds);
  return (
    <AppText
      variant="display"
      size={size}
      color={color}
      allowFontScaling={false}
      style={{ minWidth: Math.ceil(text.length * CHARACTER_WIDTH_EM * size) }}
    >
      {text}
    </AppText>
  );
}
