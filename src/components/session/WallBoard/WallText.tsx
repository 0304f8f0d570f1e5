import type { JSX } from 'react';
import { AppText, type AppTextProps } from '../../ui/AppText';
import { useWallScale } from './useWallSize';

interface WallTextProps extends AppTextProps {
  /** The font size at a wall scale of 1. */
  size: number;
}

/** One line of projected text. */
export function WallText({ size, ...textProps }: WallTextProps): JSX.Element {
  return (
    <AppText
      variant="display"
      size={size * useWallScale()}
      numberOfLines={1}
      allowFontScaling={false}
      {...textProps}
    />
  );
}
