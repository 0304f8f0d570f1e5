import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStudentStatus, type StudentStatus } from '../../../domain/session/studentStatus';
import { getStrapTitle, type Strap } from '../../../domain/straps/strap';
import type { ZoneValues } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveClass } from '../../../hooks/useLiveSession';
import { useParticipant, useTargetProgress, useWornStrap } from '../../../hooks/useParticipant';
import { RADII, SPACING, useTheme } from '../../../theme';
import type { Stat } from '../../../types/Stat';
import { AppText } from '../../ui/AppText';
import { describeStatus, formatTargetProgress } from './describeStatus';

interface StudentFiguresProps {
  studentId: string;
}

/** The student's effort now, their minutes toward their target, and their highest bpm. */
export function StudentFigures({ studentId }: StudentFiguresProps): JSX.Element {
  const { colors } = useTheme();
  const { isCompact } = useBreakpoints();
  const { zoneNames } = useLiveClass();
  const status = useParticipant(studentId, getStudentStatus);
  const peakBpm = useParticipant(studentId, ({ progress }) => progress.peakBpm);
  const progress = useTargetProgress(studentId);
  const strap = useWornStrap(studentId);
  const stats = [getStatusStat(status, zoneNames, strap)];

  if (status.kind !== 'absent') {
    stats.push({ value: formatTargetProgress(progress), caption: 'active so far' });
    if (peakBpm > 0) {
      stats.push({ value: `${peakBpm} bpm`, caption: 'highest today' });
    }
  }

  return (
    <View style={styles.figures}>
      {stats.map(({ value, caption }, index) => (
        <View
          key={index}
          accessible
          style={[
            styles.figure,
            isCompact ? styles.compactFigure : styles.wideFigure,
            { backgroundColor: index === 0 ? colors.panel : colors.accentSoft },
            { borderColor: index === 0 ? colors.panelBorder : colors.accentSoft },
          ]}
        >
          <AppText
            variant="title"
            size={isCompact ? 15 : 22}
            color={index === 0 ? 'accent' : 'text'}
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            size={isCompact ? 12 : 14}
            color={index === 0 ? 'onPanel' : 'textSecondary'}
          >
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function getStatusStat(
  status: StudentStatus,
  zoneNames: ZoneValues<string>,
  strap: Strap | undefined,
): Stat {
  if (!strap && (status.kind === 'unknown' || status.kind === 'lost')) {
    return { value: 'No rating', caption: 'Tap a zone below' };
  }
  const { headline, detail, warning } = describeStatus(
    status,
    zoneNames,
    strap && getStrapTitle(strap),
  );
  const caption = warning ? `${detail} · ${warning}` : detail;
  return status.bpm === undefined
    ? { value: headline, caption }
    : { value: `${status.bpm} bpm`, caption: `${headline} · ${caption}` };
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: SPACING.sm },
  figure: { borderWidth: 1, flexGrow: 1, flexShrink: 1 },
  wideFigure: {
    borderRadius: RADII.lg,
    flexBasis: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.compact,
  },
  compactFigure: { borderRadius: RADII.md, paddingHorizontal: 6, paddingVertical: SPACING.sm },
});
