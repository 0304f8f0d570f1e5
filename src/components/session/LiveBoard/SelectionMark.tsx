import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../../theme';

interface SelectionMarkProps {
  isSelected: boolean;
}

/** Overlaps the top right corner of a tile. */
export function SelectionMark({ isSelected }: SelectionMarkProps): JSX.Element {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.card;

  return (
    <View style={[styles.mark, { backgroundColor, borderColor: colors.primary }]}>
      {isSelected && <Check color={colors.onPrimary} size={16} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    height: 24,
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
    width: 24,
  },
});
