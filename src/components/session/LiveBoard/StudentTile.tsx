import { memo, type JSX } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import { canObserve } from '../../../domain/session/observation';
import { getStudentStatus, type StudentStatus } from '../../../domain/session/studentStatus';
import { getStrapTitle } from '../../../domain/straps/strap';
import type { ZoneValues } from '../../../domain/zones';
import { useDialog } from '../../../hooks/useDialog';
import { useStudentAlerts } from '../../../hooks/useOpenAlerts';
import { useParticipant, useTargetProgress, useWornStrap } from '../../../hooks/useParticipant';
import { SPACING, useTheme, ZONE_COLORS, type ThemeColors } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AlertChip } from './AlertChip';
import { describeAlert } from './describeAlert';
import { describeStatus, formatStatus, formatTargetProgress } from './describeStatus';
import { SelectionMark } from './SelectionMark';
import { StudentDialog } from './StudentDialog';
import { TargetBar } from './TargetBar';
import { TILE_GAP, type TileMetrics } from './tileMetrics';
import { TileStatus } from './TileStatus';
import { TileText } from './TileText';

interface StudentTileProps {
  student: Student;
  zoneNames: ZoneValues<string>;
  shortName: string;
  metrics: TileMetrics;
  /** Undefined unless the teacher is selecting tiles. */
  isSelected: boolean | undefined;
  onToggle(studentId: string): void;
}

/** Drawn in the gap around a tile that is selected or has an alert. */
const OUTLINE_WIDTH = 3;

/** Subscribes to its own student, and renders only when what it shows changes. */
export const StudentTile = memo(function StudentTileView({
  student,
  zoneNames,
  shortName,
  metrics,
  isSelected,
  onToggle,
}: StudentTileProps): JSX.Element {
  const { colors } = useTheme();
  const { openDialog } = useDialog();
  const status = useParticipant(student.id, getStudentStatus);
  const isObservable = useParticipant(student.id, canObserve);
  const progress = useTargetProgress(student.id);
  const strap = useWornStrap(student.id);
  const alert = useStudentAlerts(
    student.id,
    ([first], nowMs) =>
      first && { type: first.type, description: describeAlert(first, nowMs, zoneNames) },
  );
  const description = describeStatus(status, zoneNames, strap && getStrapTitle(strap));
  const { fill, text: color, border } = getTileColors(status, colors);
  const isSelecting = isSelected !== undefined;
  const isChecked = isSelecting && isSelected && isObservable;
  const isAbsent = status.kind === 'absent';
  const pressProps: Omit<PressableProps, 'style'> = isSelecting
    ? {
        role: 'checkbox',
        'aria-checked': isChecked,
        disabled: !isObservable,
        onPress: () => onToggle(student.id),
      }
    : { onPress: () => openDialog(<StudentDialog student={student} />) };

  return (
    <View style={[styles.cell, metrics.cellSize]}>
      <AppPressable
        {...pressProps}
        aria-label={`${student.displayName}, ${formatStatus(status, description)}`}
        accessibilityValue={{ text: isAbsent ? undefined : formatTargetProgress(progress) }}
        style={[
          styles.tile,
          status.zone === undefined && !alert && styles.emptyTile,
          (isSelecting ? isChecked : alert) && {
            boxShadow: `0 0 0 ${OUTLINE_WIDTH}px ${colors.primary}`,
          },
          {
            backgroundColor: fill,
            borderColor: border,
            borderRadius: metrics.radius,
            paddingHorizontal: metrics.padding,
            paddingTop: metrics.padding * 0.6,
          },
        ]}
      >
        <TileText text={shortName} size={metrics.nameSize} color={color} />
        <TileStatus status={status} description={description} metrics={metrics} color={color} />
        <View
          style={[styles.footer, { height: alert ? metrics.chipHeight : metrics.footerHeight }]}
        >
          {!alert && !isAbsent && <TargetBar {...progress} metrics={metrics} color={color} />}
        </View>
      </AppPressable>
      {alert && (
        <AlertChip {...alert} student={student} metrics={metrics} isPressable={!isSelecting} />
      )}
      {isSelecting && isObservable && <SelectionMark isSelected={isChecked} />}
    </View>
  );
});

function getTileColors(
  status: StudentStatus,
  colors: ThemeColors,
): { fill: string; text: string; border: string } {
  switch (status.kind) {
    case 'fresh':
    case 'waiting':
    case 'held':
      return { ...ZONE_COLORS[status.zone], border: colors.tileBorder };
    case 'stale':
      return { fill: colors.stale, text: colors.onStale, border: colors.tileBorder };
    case 'absent':
    case 'sittingOut':
      return { fill: colors.muted, text: colors.textSecondary, border: colors.muted };
    default:
      return { fill: colors.card, text: colors.onStale, border: colors.borderStrong };
  }
}

const styles = StyleSheet.create({
  cell: { padding: TILE_GAP / 2 },
  tile: { borderWidth: 1, flex: 1 },
  emptyTile: { borderStyle: 'dashed' },
  footer: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
});
