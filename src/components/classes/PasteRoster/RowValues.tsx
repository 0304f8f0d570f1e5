import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportRow } from '../../../domain/roster/import/planImport';
import { isNameRole } from '../../../domain/roster/paste/columns';
import { AppText } from '../../ui/AppText';
import type { ColumnLayout, VisibleColumn } from './columnLayout';
import { getRowText, getShownFields } from './describeImport';

interface RowValuesProps {
  row: ImportRow;
  layout: ColumnLayout;
}

const MAX_CELL_LENGTH = 80;

/** One cell per visible column or, where they do not fit, the name above the other values. */
export function RowValues({ row, layout }: RowValuesProps): JSX.Element {
  const fields = getShownFields(row);
  const color = row.status === 'excluded' || row.status === 'existing' ? 'textSecondary' : 'text';
  const lineText = row.status === 'flagged' && `Line ${row.lineNumber}`;
  const ageText = fields.age && `Age ${fields.age}`;

  if (!layout.isTable) {
    const isNamed = row.status !== 'pending' && fields.displayName !== '';
    const details = [lineText, ageText, fields.externalId && `ID ${fields.externalId}`].filter(
      Boolean,
    );
    return (
      <View style={styles.stack}>
        <AppText variant={isNamed ? 'bodyStrong' : 'body'} color={color} numberOfLines={2}>
          {isNamed ? fields.displayName.slice(0, MAX_CELL_LENGTH) : getRowText(row)}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {details.join(' · ')}
          </AppText>
        )}
      </View>
    );
  }

  const nameColumns = layout.columns.filter(({ role }) => isNameRole(role));
  const hasAgeColumn = layout.columns.some(({ role }) => role === 'age');
  const caption = [lineText, !hasAgeColumn && ageText].filter(Boolean).join(' · ');
  return (
    <>
      {layout.columns.map(column => (
        <View key={column.index} style={column.style}>
          <AppText
            variant={isNameRole(column.role) ? 'bodyStrong' : 'body'}
            color={column.role === 'ignored' ? 'textSecondary' : color}
            numberOfLines={isNameRole(column.role) ? 3 : 1}
          >
            {getCellText(row, column, nameColumns).slice(0, MAX_CELL_LENGTH)}
          </AppText>
          {caption !== '' && column === nameColumns[0] && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
        </View>
      ))}
    </>
  );
}

function getCellText(row: ImportRow, column: VisibleColumn, nameColumns: VisibleColumn[]): string {
  const fields = getShownFields(row);
  if (column.role === 'age' || column.role === 'externalId') {
    return fields[column.role];
  }
  // A name that is not the sum of its cells is shown whole, in the first name column.
  const isWhole =
    nameColumns.length === 1 ||
    row.isNameTyped ||
    row.listCells ||
    fields.displayName !== row.fields.displayName;
  if (isWhole && nameColumns.includes(column)) {
    return column === nameColumns[0] ? fields.displayName : '';
  }
  return row.cells[column.index] ?? '';
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
});
