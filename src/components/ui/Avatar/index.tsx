import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../../theme';
import { AppText } from '../AppText';

interface AvatarProps {
  initials: string;
}

/** Decorative: the name beside it carries the meaning. */
export function Avatar({ initials }: AvatarProps): JSX.Element {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: colors.panel, borderColor: colors.panelBorder }]}
    >
      <AppText
        variant="subheading"
        size={15}
        color="accent"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {initials}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    height: 44,
    justifyContent: 'center',
    minWidth: 44,
  },
});
