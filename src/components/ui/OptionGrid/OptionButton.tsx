import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme, type ColorName } from '../../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';

export interface OptionButtonProps {
  role: 'radio' | 'checkbox';
  title: string;
  detail: string;
  isSelected: boolean;
  /** Highlights an option that is not selected. `detail` must give the reason in words. */
  isSuggested?: boolean;
  onPress(): void;
}

const STATE_COLORS = {
  selected: { fill: 'primary', border: 'primary', title: 'onPrimary', detail: 'onPrimary' },
  suggested: { fill: 'accentSoft', border: 'accent', title: 'text', detail: 'text' },
  default: { fill: 'card', border: 'border', title: 'text', detail: 'textSecondary' },
} satisfies Record<string, Record<string, ColorName>>;

export function OptionButton({
  role,
  title,
  detail,
  isSelected,
  isSuggested = false,
  onPress,
}: OptionButtonProps): JSX.Element {
  const { colors } = useTheme();
  const unselectedState = isSuggested ? 'suggested' : 'default';
  const colorNames = STATE_COLORS[isSelected ? 'selected' : unselectedState];

  return (
    <AppPressable
      role={role}
      aria-checked={isSelected}
      aria-label={`${title}, ${detail}`}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[colorNames.fill], borderColor: colors[colorNames.border] },
      ]}
    >
      <AppText variant="bodyStrong" color={colorNames.title} numberOfLines={2}>
        {title}
      </AppText>
      <View style={styles.detailRow}>
        <AppText
          variant="caption"
          color={colorNames.detail}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.detail}
        >
          {detail}
        </AppText>
        {isSelected && <Check color={colors.onPrimary} size={16} />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADII.md,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.compact,
    paddingVertical: 6,
  },
  detailRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  detail: { flex: 1 },
});
