import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

interface CorrectionNoticeProps {
  text: string;
  actionLabel: string;
  /** Without it, the notice has no button. */
  onPress?(): void;
}

export function CorrectionNotice({
  text,
  actionLabel,
  onPress,
}: CorrectionNoticeProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.notice, { backgroundColor: colors.accentSoft, borderColor: colors.accent }]}
    >
      <AppText variant="captionStrong" style={styles.text}>
        {text}
      </AppText>
      {onPress && (
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${text}`}
          variant="secondary"
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: RADII.lg,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1 },
});
