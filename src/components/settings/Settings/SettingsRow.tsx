import type { LucideIcon } from 'lucide-react-native';
import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';

export interface SettingsRowLabel {
  icon: LucideIcon;
  label: string;
  description?: string;
}

interface SettingsRowProps extends SettingsRowLabel {
  /** Puts the control below the label, for a control that does not fit beside it. */
  isStacked?: boolean;
  /** The control. */
  children: ReactNode;
}

export function SettingsRow({
  icon: Icon,
  label,
  description,
  isStacked = false,
  children,
}: SettingsRowProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Icon color={colors.text} size={22} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {!isStacked && children}
      </View>
      {isStacked && children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: 52,
    paddingVertical: SPACING.compact,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACING.compact },
  text: { flex: 1 },
});
