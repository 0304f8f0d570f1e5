import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPlannedMinutes, isRestSegment, type Segment } from '../../../domain/plans/plan';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { IconBadge } from '../../ui/IconBadge';
import { IconButton } from '../../ui/IconButton';

interface SegmentRowProps {
  segment: Segment;
  index: number;
  isLast: boolean;
  onEdit(): void;
  onMove(targetIndex: number): void;
  onDelete(): void;
}

export function SegmentRow({
  segment,
  index,
  isLast,
  onEdit,
  onMove,
  onDelete,
}: SegmentRowProps): JSX.Element {
  const { name } = segment;
  const minutes = getPlannedMinutes([segment]);
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const detail = isRestSegment(segment)
    ? `${minutes} min · No low-effort alerts`
    : `${minutes} min`;

  return (
    <View style={styles.row}>
      <AppPressable aria-label={`Edit ${name}, ${detail}`} onPress={onEdit} style={styles.summary}>
        {!isNarrow && <IconBadge text={String(index + 1)} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {!isNarrow && <Pencil color={colors.text} size={22} style={styles.editIcon} />}
      </AppPressable>
      <IconButton
        icon={ArrowUp}
        accessibilityLabel={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        accessibilityLabel={`Move ${name} down`}
        isDisabled={isLast}
        onPress={() => onMove(index + 1)}
      />
      <IconButton
        icon={Trash}
        accessibilityLabel={`Delete ${name}`}
        color="danger"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  summary: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.compact,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  editIcon: { marginRight: 10 },
});
