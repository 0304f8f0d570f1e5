import { memo, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { TextVariant } from '../../../theme';
import { AppText } from '../../ui/AppText';

interface TileTextProps {
  text: string;
  size: number;
  color: string;
  variant?: TextVariant;
  lineCount?: number;
}

/**
 * Scales with its tile instead of the system's text size. The student dialog repeats it at that
 * size. Memoized, because a new reading usually changes only one of a tile's four texts.
 */
export const TileText = memo(function TileTextView({
  text,
  size,
  color,
  variant = 'heading',
  lineCount = 1,
}: TileTextProps): JSX.Element {
  return (
    <AppText
      variant={variant}
      size={size}
      numberOfLines={lineCount}
      allowFontScaling={false}
      style={[styles.text, { color }]}
    >
      {text}
    </AppText>
  );
});

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
