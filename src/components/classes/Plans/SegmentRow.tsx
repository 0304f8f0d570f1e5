import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRestSegment, listTargetZones, type Segment } from '../../../domain/plans/plan';
import { getZoneValue, type ZoneValues } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { ZoneChips } from '../../session/ZoneChips';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { describeSegmentLength } from './describePlan';

interface SegmentRowProps {
  segment: Segment;
  zoneNames: ZoneValues<string>;
  index: number;
  isLast: boolean;
  onEdit(): void;
  onMove(targetIndex: number): void;
  onDelete(): void;
}

export function SegmentRow({
  segment,
  zoneNames,
  index,
  isLast,
  onEdit,
  onMove,
  onDelete,
}: SegmentRowProps): JSX.Element {
  const { name, target } = segment;
  const { isWide } = useBreakpoints();
  const detail =
    describeSegmentLength(segment) + (isRestSegment(segment) ? ' · No low-effort alerts' : '');
  const targetNames = target && listTargetZones(target).map(zone => getZoneValue(zoneNames, zone));
  const targetText = targetNames ? `, aim for ${targetNames.join(' or ')}` : '';

  return (
    <View style={styles.row}>
      <AppPressable
        aria-label={`Edit ${name}, ${detail}${targetText}`}
        onPress={onEdit}
        style={[styles.summary, isWide && styles.oneRow]}
      >
        <View style={isWide && styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {target && (
          <View style={styles.target}>
            {isWide && (
              <AppText variant="caption" color="textSecondary">
                Aim for
              </AppText>
            )}
            <ZoneChips target={target} zoneNames={zoneNames} />
          </View>
        )}
      </AppPressable>
      <IconButton
        icon={ArrowUp}
        color="textSecondary"
        accessibilityLabel={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        color="textSecondary"
        accessibilityLabel={`Move ${name} down`}
        isDisabled={isLast}
        onPress={() => onMove(index + 1)}
      />
      <IconButton
        icon={Trash}
        color="textSecondary"
        accessibilityLabel={`Delete ${name}`}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  summary: { flex: 1, gap: SPACING.xs, paddingRight: SPACING.sm, paddingVertical: SPACING.compact },
  oneRow: { alignItems: 'center', flexDirection: 'row' },
  text: { flex: 1, minWidth: '40%' },
  target: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: SPACING.sm },
});
