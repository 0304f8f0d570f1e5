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
 * size. Memoized, because a new reading usually changes only one of a tile's texts.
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
      // Android supports "middle" for a single line only.
      ellipsizeMode={lineCount === 1 ? 'middle' : 'tail'}
      allowFontScaling={false}
      style={[styles.text, { color }]}
    >
      {text}
    </AppText>
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
});
