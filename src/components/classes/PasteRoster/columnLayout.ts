import type { ViewStyle } from 'react-native';
import { isNameRole, type ColumnRole } from '../../../domain/roster/paste/columns';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { getSum } from '../../../utils/math';

export interface VisibleColumn {
  index: number;
  role: ColumnRole;
  style: ViewStyle;
}

export interface ColumnLayout {
  columns: VisibleColumn[];
  /** False if the columns do not fit side by side. Each row then shows its values as text. */
  isTable: boolean;
}

export const STATUS_WIDTH = 170;

const MIN_TABLE_WIDTH = 480;
const MIN_WIDTHS: Record<ColumnRole, number> = {
  fullName: 170,
  lastFirst: 170,
  firstName: 130,
  lastName: 130,
  age: 84,
  externalId: 130,
  ignored: 104,
  unknown: 130,
};

/** Two rows of buttons on a phone. */
const STACKED_COLUMN_COUNT = 4;

/** Shows every column that is read, and as many ignored ones as fit in `width`. */
export function getColumnLayout(
  roles: ColumnRole[],
  width: number,
  showsAll: boolean,
): ColumnLayout {
  const columns = roles.map((role, index) => ({
    index,
    role,
    style: { flexGrow: isNameRole(role) ? 1 : 0, width: MIN_WIDTHS[role] },
  }));
  const fitsWidth = (items: VisibleColumn[]): boolean =>
    MIN_TOUCH_SIZE +
      getSum(items.map(({ role }) => MIN_WIDTHS[role] + SPACING.sm)) +
      STATUS_WIDTH <=
    width;
  const visible = columns.filter(({ role }) => showsAll || role !== 'ignored');
  const isTable = fitsWidth(visible) && width >= MIN_TABLE_WIDTH;
  for (const column of columns.filter(other => !visible.includes(other))) {
    if (isTable ? fitsWidth([...visible, column]) : visible.length < STACKED_COLUMN_COUNT) {
      visible.push(column);
    }
  }
  return { columns: columns.filter(column => visible.includes(column)), isTable };
}
