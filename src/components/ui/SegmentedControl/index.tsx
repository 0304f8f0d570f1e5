import type { JSX } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme } from '../../../theme';
import { truncateMiddle } from '../../../utils/text';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { useSelectionScroll } from './useSelectionScroll';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
  /** One scrolling row instead of wrapping rows, for a list of any length. */
  isScrollable?: boolean;
  /** The options share the full width, and need less padding. */
  fillsRow?: boolean;
}

const MAX_LABEL_LENGTH = 26;

/** A single choice. The selected option is filled. */
export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  isScrollable = false,
  fillsRow = false,
}: SegmentedControlProps<Value>): JSX.Element {
  const { colors } = useTheme();
  const { scrollViewRef, handleViewportLayout, handleOptionLayout } = useSelectionScroll(
    options.findIndex(({ value }) => value === selectedValue),
  );
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.card, borderColor: colors.border };

  const group = (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.group, !isScrollable && styles.wrapping, fillsRow && styles.fullRow]}
    >
      {options.map(({ value, label }, index) => {
        const isSelected = value === selectedValue;
        return (
          <AppPressable
            key={String(value)}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            onLayout={isScrollable ? event => handleOptionLayout(index, event) : undefined}
            style={[
              styles.option,
              fillsRow && styles.growing,
              isSelected ? selectedStyle : unselectedStyle,
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {truncateMiddle(label, MAX_LABEL_LENGTH)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );

  return isScrollable ? (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleViewportLayout}
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: SPACING.sm },
  wrapping: { flexShrink: 1, flexWrap: 'wrap' },
  fullRow: { width: '100%' },
  growing: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  option: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    justifyContent: 'center',
    maxWidth: 300,
    minHeight: CONTROL_HEIGHT,
    minWidth: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
  },
});
