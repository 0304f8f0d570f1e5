import BatteryLow from 'lucide-react-native/icons/battery-low';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStrapTitle, hasLabel, type Strap } from '../../../domain/straps/strap';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useFormatters } from '../../../hooks/useFormatters';
import { RADII, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { IconBadge } from '../../ui/IconBadge';
import { describeReading } from './describeReading';
import { SignalBars } from './SignalBars';
import { useStrapStatus } from './useStrapStatus';

interface StrapRowProps {
  strap: Strap;
  wearerName: string | undefined;
  isSelected: boolean;
  onPress(strap: Strap): void;
}

/** No text wraps, so the height never depends on a live value. */
export const StrapRow = memo(function StrapRowView({
  strap,
  wearerName,
  isSelected,
  onPress,
}: StrapRowProps): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow, fitsOneRow } = useBreakpoints();
  const formatters = useFormatters();
  const status = useStrapStatus(strap.id);
  const hasReading = status.bpm !== undefined;
  const title = getStrapTitle(strap);
  const subtitle = hasLabel(strap) ? strap.name : 'No label';
  const readingText = describeReading(strap, status, formatters);
  const wearerText = wearerName ?? 'Not assigned';
  const labelParts = [
    title,
    wearerText,
    readingText,
    status.signal && `${status.signal} signal`,
    status.isBatteryLow && 'low battery',
    subtitle,
  ];
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentSoft, borderColor: colors.text }
    : { borderColor: colors.card };

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(strap)}
      style={[styles.row, colorStyle]}
    >
      {!isNarrow && (
        <View style={!status.isNearby && styles.outOfRange}>
          <IconBadge icon={HeartPulse} />
        </View>
      )}
      {/* Advertised names differ only in their final serial number, so the middle is elided. */}
      <View style={styles.names}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {subtitle}
          </AppText>
        )}
      </View>
      {status.isBatteryLow && (
        <View>
          <Badge label="Low" icon={BatteryLow} tone="danger" />
        </View>
      )}
      <View style={fitsOneRow ? styles.statusColumns : styles.statusStack}>
        <View style={[styles.reading, fitsOneRow && styles.readingColumn]}>
          {status.isNearby && <SignalBars signal={status.signal} />}
          <AppText
            variant={hasReading ? 'bodyStrong' : 'caption'}
            color={hasReading ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.readingText}
          >
            {readingText}
          </AppText>
        </View>
        <Badge label={wearerText} tone={wearerName ? 'success' : 'neutral'} />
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
    gap: SPACING.compact,
    padding: SPACING.sm,
  },
  outOfRange: { opacity: 0.45 },
  names: { flex: 1 },
  // Digits are proportional, so these widths do not follow their content.
  statusColumns: { alignItems: 'center', flexDirection: 'row', width: '52%' },
  statusStack: { alignItems: 'flex-start', gap: 2, width: '40%' },
  readingColumn: { minWidth: 124, width: '42%' },
  reading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, maxWidth: '100%' },
  readingText: { flexShrink: 1, lineHeight: 21 },
});
