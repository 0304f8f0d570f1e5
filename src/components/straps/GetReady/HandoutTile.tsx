import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Loader from 'lucide-react-native/icons/loader';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStrapTitle } from '../../../domain/straps/strap';
import type { StudentStrap } from '../../../domain/straps/studentStraps';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING, useTheme } from '../../../theme';
import { ATTENDANCE_LABELS } from '../../session/AttendanceControl';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { FittedText } from '../StrapTile/FittedText';
import { useStrapTileColors } from '../StrapTile/useStrapTileColors';
import { describeReadiness, describeUnwornStrap } from './describeHandout';
import { HandoutStudentDialog } from './HandoutStudentDialog';
import { useStrapReadiness } from './useStrapReadiness';

interface HandoutTileProps {
  entry: StudentStrap;
  shortName: string;
  /** The size of the grid cell, which includes the gap. */
  width: number;
  height: number;
}

export const HANDOUT_TILE_GAP = SPACING.sm;

// 1 em is the font size of the name.
const CELL_WIDTH_EM = 10.5;
const CELL_HEIGHT_EM = 7.5;
const PADDING_EM = 0.7;
const STRAP_FONT_EM = 1.5;
const STATUS_FONT_EM = 0.9;
const NAME_LINE_HEIGHT_EM = 1.1;

export const HandoutTile = memo(function HandoutTileView({
  entry,
  shortName,
  width,
  height,
}: HandoutTileProps): JSX.Element {
  const { student, attendance } = entry;
  const { colors } = useTheme();
  const { openDialog } = useDialog();
  const wornStrap = attendance === 'present' ? entry.strap : undefined;
  const readiness = useStrapReadiness(wornStrap?.id);

  const strapText = wornStrap ? getStrapTitle(wornStrap) : describeUnwornStrap(entry);
  const noStrapText = attendance === 'present' ? 'No strap today' : ATTENDANCE_LABELS[attendance];
  const statusText = wornStrap ? describeReadiness(readiness) : noStrapText;
  const labelParts = [
    student.displayName,
    strapText,
    statusText,
    readiness.isBatteryLow && 'low battery',
  ];
  const StatusIcon = readiness.hasPulse ? CircleCheck : Loader;

  const strapState = readiness.hasPulse ? 'ready' : 'waiting';
  const { fill, border, title, detail } = useStrapTileColors(wornStrap ? strapState : 'inactive');
  const fontSize = Math.min(width / CELL_WIDTH_EM, height / CELL_HEIGHT_EM);
  const textWidth = width - HANDOUT_TILE_GAP - 2 * fontSize * PADDING_EM;
  const tileStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border],
    borderRadius: fontSize,
    padding: fontSize * PADDING_EM,
  };

  return (
    <View style={[styles.cell, { width, height }]}>
      <AppPressable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => openDialog(<HandoutStudentDialog entry={entry} />)}
        style={[styles.tile, tileStyle]}
      >
        <AppText
          variant="bodyStrong"
          color={title}
          size={fontSize}
          numberOfLines={2}
          allowFontScaling={false}
          style={{ lineHeight: fontSize * NAME_LINE_HEIGHT_EM }}
        >
          {shortName}
        </AppText>
        {strapText !== undefined && (
          <FittedText
            text={strapText}
            color={detail}
            maxFontSize={fontSize * (wornStrap ? STRAP_FONT_EM : STATUS_FONT_EM)}
            width={textWidth}
          />
        )}
        <View style={styles.status}>
          {wornStrap && <StatusIcon color={colors[detail]} size={fontSize} style={styles.icon} />}
          <AppText
            variant={wornStrap ? 'captionStrong' : 'caption'}
            color={detail}
            size={fontSize * STATUS_FONT_EM}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.statusText}
          >
            {statusText}
          </AppText>
          {readiness.isBatteryLow && (
            <BatteryLow color={colors[title]} size={fontSize} style={styles.icon} />
          )}
        </View>
      </AppPressable>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { padding: HANDOUT_TILE_GAP / 2 },
  tile: { borderWidth: 1, flex: 1, justifyContent: 'space-between' },
  status: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  statusText: { flex: 1 },
  icon: { flexShrink: 0 },
});
