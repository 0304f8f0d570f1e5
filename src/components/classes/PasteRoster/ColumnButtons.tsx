import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColumnRole } from '../../../domain/roster/paste/columns';
import type { Table } from '../../../domain/roster/paste/table';
import { useDialog } from '../../../hooks/useDialog';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { STATUS_WIDTH, type ColumnLayout } from './columnLayout';
import { ColumnRoleDialog } from './ColumnRoleDialog';
import { RoleButton } from './RoleButton';

interface ColumnButtonsProps {
  table: Table;
  layout: ColumnLayout;
  onChange(columnIndex: number, role: ColumnRole): void;
}

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 40;

export function ColumnButtons({ table, layout, onChange }: ColumnButtonsProps): JSX.Element {
  const { openDialog } = useDialog();
  const hasCaptions = !layout.isTable || table.columns.some(column => column.heading !== '');
  const studentRows = table.rows.filter(row => !row.exclusion);

  return (
    <View style={[styles.buttons, layout.isTable ? styles.tableHeader : styles.wrapping]}>
      {layout.columns.map(({ index, role, style }) => {
        const heading = table.columns[index]?.heading;
        const title = heading || `Column ${index + 1}`;
        const samples = studentRows
          .flatMap(row => row.cells[index]?.slice(0, MAX_SAMPLE_LENGTH) || [])
          .slice(0, SAMPLE_COUNT);
        return (
          <View key={index} style={layout.isTable ? style : styles.stackedColumn}>
            {hasCaptions && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {heading || samples[0] || title}
              </AppText>
            )}
            <RoleButton
              title={title}
              columnRole={role}
              onPress={() =>
                openDialog(
                  <ColumnRoleDialog
                    title={title}
                    samples={samples}
                    selectedRole={role}
                    onSelect={chosenRole => onChange(index, chosenRole)}
                  />,
                )
              }
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  tableHeader: { paddingLeft: MIN_TOUCH_SIZE, paddingRight: STATUS_WIDTH + SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  stackedColumn: { flexGrow: 1, maxWidth: '49%', width: 120 },
});
