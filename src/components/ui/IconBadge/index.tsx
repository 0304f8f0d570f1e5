import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../../theme';
import { AppText } from '../AppText';

type IconBadgeProps = { icon: LucideIcon } | { text: string };

const BADGE_SIZE = 44;

/** A navy square with a gold icon, or with a short text such as initials. */
export function IconBadge(props: IconBadgeProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors.panel, borderColor: colors.panelBorder }]}
    >
      {'icon' in props ? (
        <props.icon color={colors.accent} size={22} />
      ) : (
        <AppText variant="heading" size={15} color="accent" allowFontScaling={false}>
          {props.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    height: BADGE_SIZE,
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
  },
});
