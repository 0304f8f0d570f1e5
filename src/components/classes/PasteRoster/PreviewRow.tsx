import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { isValidRow, type RosterRow } from '../../../domain/roster/parseRoster';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';

interface PreviewRowProps {
  row: RosterRow;
}

export function PreviewRow({ row }: PreviewRowProps): JSX.Element {
  const { colors } = useTheme();

  return (
    <View accessible role="group" aria-label={describeRow(row)} style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.lineNumber}>
        Line {row.lineNumber}
      </AppText>
      {isValidRow(row) ? (
        <>
          <View style={styles.text}>
            <AppText>{row.displayName}</AppText>
            {row.duplicateName !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {describeSuffix(row.duplicateName)}
              </AppText>
            )}
          </View>
          {row.age !== undefined && (
            <AppText variant="caption" color="textSecondary">
              Age {row.age}
            </AppText>
          )}
          <Check color={colors.success} size={20} />
        </>
      ) : (
        <>
          <View style={styles.text}>
            <AppText numberOfLines={1}>{row.text}</AppText>
            <AppText variant="captionStrong" color="danger">
              {row.error}
            </AppText>
          </View>
          <TriangleAlert color={colors.danger} size={20} />
        </>
      )}
    </View>
  );
}

function describeSuffix(duplicateName: string): string {
  return `Numbered, because there is already one ${duplicateName}`;
}

function describeRow(row: RosterRow): string {
  if (!isValidRow(row)) {
    return `Line ${row.lineNumber}, to fix: ${row.text}. ${row.error}`;
  }
  const details = [
    row.displayName,
    row.age && `age ${row.age}`,
    row.duplicateName && describeSuffix(row.duplicateName),
  ];
  return `Line ${row.lineNumber}, ready: ${details.filter(Boolean).join(', ')}`;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingVertical: 10 },
  lineNumber: { minWidth: 56 },
  text: { flex: 1 },
});
