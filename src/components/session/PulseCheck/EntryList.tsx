import { useEffect, useMemo, useRef, type Dispatch, type JSX } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { shortenNames } from '../../../domain/roster/shortNames';
import type { PulseRow } from '../../../domain/session/pulseCheck';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { MAX_FONT_SCALE, SPACING } from '../../../theme';
import { clampNumber } from '../../../utils/math';
import { Card } from '../../ui/Card';
import { EntryRow } from './EntryRow';
import type { PulseForm, PulseFormAction } from './pulseForm';

interface EntryListProps {
  form: PulseForm;
  dispatch: Dispatch<PulseFormAction>;
}

/** At the default text size. */
const ROW_HEIGHT = 54;
const MIN_COLUMN_WIDTH = 240;
const MAX_NAME_LENGTH = 20;

/** The present students. It keeps the selected one in view. */
export function EntryList({ form, dispatch }: EntryListProps): JSX.Element {
  const { zoneNames } = useLiveClass();
  const thresholds = useLiveSession(session => session.thresholds);
  const { width, height, onLayout } = useMeasuredSize();
  const textScale = clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const list = useRef<FlatList<PulseRow>>(null);
  const shortNames = useMemo(
    () =>
      shortenNames(
        form.rows.map(row => row.displayName),
        MAX_NAME_LENGTH,
      ),
    [form.rows],
  );
  const rowHeight = ROW_HEIGHT * textScale;
  const columnCount = Math.max(Math.floor(width / (MIN_COLUMN_WIDTH * textScale)), 1);

  useEffect(() => {
    const rowCenter = (Math.floor(form.selectedIndex / columnCount) + 0.5) * rowHeight;
    if (height > 0) {
      list.current?.scrollToOffset({ offset: Math.max(rowCenter - height / 2, 0) });
    }
  }, [columnCount, form.rows, form.selectedIndex, height, rowHeight]);

  return (
    <Card role="radiogroup" aria-label="Students" onLayout={onLayout} style={styles.card}>
      <FlatList
        // FlatList cannot change `numColumns` while it is mounted.
        key={columnCount}
        ref={list}
        data={form.rows}
        numColumns={columnCount}
        keyExtractor={row => row.studentId}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        renderItem={({ item, index }) => (
          <EntryRow
            row={item}
            shortName={shortNames[index] ?? item.displayName}
            index={index}
            isSelected={index === form.selectedIndex}
            expectsDigit={index === form.selectedIndex && form.expectsDigit}
            thresholds={thresholds}
            zoneNames={zoneNames}
            columnCount={columnCount}
            height={rowHeight}
            dispatch={dispatch}
          />
        )}
        style={width === 0 && styles.unmeasured}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACING.sm },
  unmeasured: { opacity: 0 },
});
