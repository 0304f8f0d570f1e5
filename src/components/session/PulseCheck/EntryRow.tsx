import { memo, type Dispatch, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPulseResult, isRejectedRow, type PulseRow } from '../../../domain/session/pulseCheck';
import type { Thresholds, ZoneValues } from '../../../domain/zones';
import { RADII, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { describePulseResult } from './describePulseResult';
import { EntryBox } from './EntryBox';
import type { PulseFormAction } from './pulseForm';

interface EntryRowProps {
  row: PulseRow;
  shortName: string;
  index: number;
  isSelected: boolean;
  expectsDigit: boolean;
  thresholds: Thresholds;
  zoneNames: ZoneValues<string>;
  columnCount: number;
  height: number;
  dispatch: Dispatch<PulseFormAction>;
}

/** Memoized: a key press renders only the edited row and the newly selected one. */
export const EntryRow = memo(function EntryRowView({
  row,
  shortName,
  index,
  isSelected,
  expectsDigit,
  thresholds,
  zoneNames,
  columnCount,
  height,
  dispatch,
}: EntryRowProps): JSX.Element {
  const { colors } = useTheme();
  const result = getPulseResult(row, thresholds);
  const isRejected = isRejectedRow(row);
  const description = result && describePulseResult(result, zoneNames, expectsDigit);
  const hasWarning = isRejected || description?.isWarning;
  const detail = describeEntry();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentSoft, borderColor: colors.primary }
    : { borderColor: colors.card };

  function describeEntry(): string | null {
    if (isRejected) {
      return 'Check count';
    }
    return description?.text ?? (row.hasStrapReading ? 'On a strap' : null);
  }

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${row.displayName}, ${detail ?? 'not entered'}`}
      onPress={() => dispatch({ type: 'selectRow', index })}
      style={[styles.row, colorStyle, { height, width: `${100 / columnCount}%` }]}
    >
      <EntryBox row={row} result={result} size={40} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {shortName}
        </AppText>
        {detail !== null && (
          <AppText
            variant={hasWarning ? 'captionStrong' : 'caption'}
            color={hasWarning ? 'danger' : 'textSecondary'}
            numberOfLines={1}
          >
            {detail}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 2,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  text: { flex: 1 },
});
