import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme, type ColorName } from '../../../theme';
import { AppText } from '../AppText';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: keyof typeof TONE_COLORS;
}

const TONE_COLORS = {
  neutral: { fill: 'muted', content: 'text' },
  accent: { fill: 'accentSoft', content: 'text' },
  success: { fill: 'successSoft', content: 'success' },
  danger: { fill: 'dangerSoft', content: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

export function Badge({ label, icon: Icon, tone = 'neutral' }: BadgeProps): JSX.Element {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {Icon && <Icon color={colors[content]} size={14} style={styles.icon} />}
      <AppText variant="captionStrong" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
