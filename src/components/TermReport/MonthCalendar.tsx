import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Period } from '../../domain/reports/period';
import { useFormatters } from '../../hooks/useFormatters';
import { MIN_TOUCH_SIZE, RADII, useTheme } from '../../theme';
import { getMonthStart, listMonthWeeks } from '../../utils/calendar';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface MonthCalendarProps {
  /** Highlighted. The calendar opens on its first day. */
  period: Period;
  onSelectDay(day: number): void;
}

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

/** Seven columns leave no room for larger text. */
const MAX_DAY_FONT_SCALE = 1.4;

export function MonthCalendar({ period, onSelectDay }: MonthCalendarProps): JSX.Element {
  const { colors } = useTheme();
  const { formatDate, formatMonth } = useFormatters();
  const [month, setMonth] = useState(getMonthStart(period.firstDay));
  const nowMs = Date.now();

  function renderDay(day: number): JSX.Element {
    const isBoundary = day === period.firstDay || day === period.lastDay;
    const isSelected = day >= period.firstDay && day <= period.lastDay;
    return (
      <AppPressable
        aria-label={formatDate(day)}
        disabled={day > nowMs}
        onPress={() => onSelectDay(day)}
        style={[
          styles.day,
          isSelected && { backgroundColor: isBoundary ? colors.primary : colors.accentSoft },
          isBoundary && styles.boundaryDay,
        ]}
      >
        <AppText
          color={isBoundary ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {new Date(day).getDate()}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous month"
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.cell}>
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next month"
          isDisabled={month >= getMonthStart(nowMs)}
          onPress={() => setMonth(getMonthStart(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_LABELS.map(label => (
          <AppText
            key={label}
            variant="label"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
            style={styles.cell}
          >
            {label}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(month).map((days, weekIndex) => (
        <View key={weekIndex} style={[styles.row, styles.week]}>
          {days.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {day !== null && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  // An empty week keeps its height, so that the month buttons stay in place.
  week: { height: MIN_TOUCH_SIZE, marginTop: 2 },
  cell: { flex: 1 },
  day: { alignItems: 'center', height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  boundaryDay: { borderRadius: RADII.sm },
});
