import Hand from 'lucide-react-native/icons/hand';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRejectedRow, type PulseResult, type PulseRow } from '../../../domain/session/pulseCheck';
import { RADII, useTheme, ZONE_COLORS, type ThemeColors } from '../../../theme';
import { AppText } from '../../ui/AppText';

interface EntryBoxProps {
  row: PulseRow;
  result: PulseResult | null;
  size: number;
}

/** The typed count, or a hand for a signalled zone, on the colour of the resulting zone. */
export function EntryBox({ row, result, size }: EntryBoxProps): JSX.Element {
  const { colors } = useTheme();
  const { entry } = row;
  const { fill, text: color, border } = getBoxColors(row, result, colors);

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: fill, borderColor: border, height: size, width: size },
      ]}
    >
      {entry.kind === 'signal' && <Hand color={color} size={size / 2} />}
      {entry.kind === 'count' && (
        <AppText
          variant="heading"
          size={size * (entry.digits.length > 2 ? 0.4 : 0.5)}
          allowFontScaling={false}
          style={{ color }}
        >
          {entry.digits}
        </AppText>
      )}
    </View>
  );
}

function getBoxColors(
  row: PulseRow,
  result: PulseResult | null,
  colors: ThemeColors,
): { fill: string; text: string; border: string } {
  if (result) {
    return { ...ZONE_COLORS[result.zone], border: colors.tileBorder };
  }
  return isRejectedRow(row)
    ? { fill: colors.dangerSoft, text: colors.danger, border: colors.danger }
    : { fill: colors.card, text: colors.text, border: colors.borderStrong };
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', borderRadius: RADII.sm, borderWidth: 1, justifyContent: 'center' },
});
