import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme } from '../../../theme';
import { AppText } from '../AppText';
import { TextButton } from '../TextButton';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A warning that stays until its cause is gone. */
export function Banner({ icon: Icon, title, message, action, style }: BannerProps): JSX.Element {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.warningSoft, borderColor: colors.warning };
  useAnnouncement(title);

  return (
    <View role="alert" style={[styles.banner, colorStyle, style]}>
      <Icon color={colors.text} size={20} />
      <View style={styles.text}>
        <AppText variant="captionStrong">{title}</AppText>
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  text: {
    columnGap: SPACING.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.sm,
  },
  message: { flexShrink: 1 },
});
