import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { ColumnRole } from '../../../domain/roster/paste/columns';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme, type ColorName } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { ROLE_LABELS } from './describeImport';

interface RoleButtonProps {
  /** Names the column for screen readers. */
  title: string;
  columnRole: ColumnRole;
  onPress(): void;
}

const STATE_COLORS = {
  used: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  ignored: { fill: 'card', border: 'border', content: 'text' },
  unknown: { fill: 'accent', border: 'accent', content: 'onAccent' },
} satisfies Record<string, Record<string, ColorName>>;

export function RoleButton({ title, columnRole, onPress }: RoleButtonProps): JSX.Element {
  const { colors } = useTheme();
  const { fill, border, content } =
    STATE_COLORS[columnRole === 'ignored' || columnRole === 'unknown' ? columnRole : 'used'];
  return (
    <AppPressable
      aria-label={`${title}: ${ROLE_LABELS[columnRole]}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <AppText variant="captionStrong" color={content} style={styles.label}>
        {ROLE_LABELS[columnRole]}
      </AppText>
      <ChevronDown color={colors[content]} size={16} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.compact,
  },
  label: { flex: 1 },
});
