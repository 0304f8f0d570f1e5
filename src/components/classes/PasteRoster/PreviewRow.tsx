import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowEdit } from '../../../domain/roster/import/editRows';
import type { ImportRow } from '../../../domain/roster/import/planImport';
import { useDialog } from '../../../hooks/useDialog';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Checkbox } from '../../ui/Checkbox';
import { STATUS_WIDTH, type ColumnLayout } from './columnLayout';
import { describeOutcome, describeRow, getShownFields } from './describeImport';
import { RowDialog } from './RowDialog';
import { RowValues } from './RowValues';

interface PreviewRowProps {
  row: ImportRow;
  layout: ColumnLayout;
  className: string;
  onEdit(edit: RowEdit): void;
}

export function PreviewRow({ row, layout, className, onEdit }: PreviewRowProps): JSX.Element {
  const { colors } = useTheme();
  const { openDialog } = useDialog();
  const isFlagged = row.status === 'flagged';
  const isIncluded = row.status === 'new' || row.status === 'updated';

  if (row.status === 'pending') {
    return (
      <View style={[styles.values, layout.isTable && styles.pendingCells]}>
        <RowValues row={row} layout={layout} />
      </View>
    );
  }

  function handleCheck(isChecked: boolean): void {
    onEdit(
      row.status === 'existing' || row.isNamesake
        ? { isNamesake: isChecked, isIncluded: true }
        : { isIncluded: isChecked },
    );
  }

  const statusColor = isIncluded ? 'text' : 'textSecondary';
  return (
    <View style={styles.row}>
      {isFlagged ? (
        <View style={styles.warningIcon}>
          <TriangleAlert color={colors.danger} size={24} />
        </View>
      ) : (
        <Checkbox
          label={`Import ${getShownFields(row).displayName || `line ${row.lineNumber}`}`}
          hidesLabel
          isChecked={isIncluded}
          onChange={handleCheck}
        />
      )}
      <AppPressable
        aria-label={describeRow(row, className)}
        onPress={() => openDialog(<RowDialog row={row} onSave={onEdit} />)}
        style={[styles.values, styles.fill]}
      >
        <RowValues row={row} layout={layout} />
        <View style={layout.isTable ? styles.statusColumn : styles.stackedStatus}>
          <View
            style={[
              styles.status,
              { backgroundColor: isFlagged ? colors.dangerSoft : colors.muted },
            ]}
          >
            <AppText variant="captionStrong" color={isFlagged ? 'danger' : statusColor}>
              {describeOutcome(row, className)}
            </AppText>
          </View>
        </View>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  warningIcon: { width: MIN_TOUCH_SIZE },
  values: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: 52,
    paddingVertical: SPACING.xs,
  },
  fill: { flex: 1 },
  pendingCells: { paddingLeft: MIN_TOUCH_SIZE, paddingRight: STATUS_WIDTH + SPACING.sm },
  statusColumn: { alignItems: 'flex-start', width: STATUS_WIDTH },
  stackedStatus: { maxWidth: '45%' },
  // Unlike a `Badge`, it wraps: a reason must not be cut.
  status: {
    borderRadius: RADII.md,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
