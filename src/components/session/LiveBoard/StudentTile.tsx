import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import { getStudentStatus, type StudentStatus } from '../../../domain/session/studentStatus';
import { getStrapTitle } from '../../../domain/straps/strap';
import type { ZoneValues } from '../../../domain/zones';
import { useAssignedStrap } from '../../../hooks/useAssignedStrap';
import { useDialog } from '../../../hooks/useDialog';
import { useParticipant } from '../../../hooks/useParticipant';
import { RADII, useTheme, ZONE_COLORS, type ThemeColors } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AlertChip } from './AlertChip';
import { describeStatus, formatStatus } from './describeStatus';
import { StatusRing } from './StatusRing';
import { StudentDialog } from './StudentDialog';
import { getTileMetrics, TILE_GAP } from './tileMetrics';
import { TileText } from './TileText';

interface StudentTileProps {
  student: Student;
  zoneNames: ZoneValues<string>;
  /** The size of the grid cell, which includes `TILE_GAP`. */
  width: number;
  height: number;
}

/** Subscribes to its own student, and renders only when their status changes. */
export const StudentTile = memo(function StudentTileView({
  student,
  zoneNames,
  width,
  height,
}: StudentTileProps): JSX.Element {
  const { colors } = useTheme();
  const { openDialog } = useDialog();
  const status = useParticipant(student.id, getStudentStatus);
  const strap = useAssignedStrap(student.id);
  const description = describeStatus(status, zoneNames, strap && getStrapTitle(strap));
  const metrics = getTileMetrics(width, height);
  const { fill, text: color, border } = getTileColors(status, colors);
  const hasZone = status.zone !== undefined;

  return (
    <View style={[styles.cell, { width, height }]}>
      <AppPressable
        aria-label={`${student.displayName}, ${formatStatus(status, description)}`}
        onPress={() => openDialog(<StudentDialog student={student} />)}
        style={[
          styles.tile,
          metrics.isDense && styles.denseTile,
          !hasZone && styles.emptyTile,
          { backgroundColor: fill, borderColor: border, padding: metrics.padding },
        ]}
      >
        <TileText
          text={student.displayName}
          size={metrics.nameSize}
          color={color}
          lineCount={metrics.nameLineCount}
        />
        <View style={[styles.status, { gap: metrics.padding }]}>
          {(hasZone || !metrics.isDense) && (
            <StatusRing
              status={status}
              icon={description.icon}
              size={metrics.ringSize}
              color={color}
            />
          )}
          <View style={styles.statusText}>
            <TileText
              text={description.headline}
              size={hasZone ? metrics.headlineSize : metrics.detailSize}
              color={color}
              lineCount={hasZone || metrics.isDense ? 1 : 2}
            />
            <View style={styles.detail}>
              {status.kind === 'fresh' && <View style={[styles.dot, { backgroundColor: color }]} />}
              <TileText
                text={description.detail}
                variant="body"
                size={metrics.detailSize}
                color={color}
              />
            </View>
          </View>
        </View>
      </AppPressable>
      <AlertChip student={student} zoneNames={zoneNames} isDense={metrics.isDense} />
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
  // The gap is above the tile, so the alert chip overlaps the tile's edge from inside the cell.
  cell: { paddingHorizontal: TILE_GAP / 2, paddingTop: TILE_GAP },
  tile: { borderRadius: RADII.lg, borderWidth: 1, flex: 1, justifyContent: 'space-between' },
  denseTile: { borderRadius: RADII.sm },
  emptyTile: { borderStyle: 'dashed' },
  status: { alignItems: 'center', flexDirection: 'row' },
  statusText: { flex: 1 },
  detail: { alignItems: 'center', flexDirection: 'row', gap: 4 },
  dot: { borderRadius: 3, height: 6, width: 6 },
});
