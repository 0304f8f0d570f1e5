import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { RADII, SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button, type ButtonProps } from '../../ui/Button';

export interface OptionRowProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
  /** What the button changes on the projector. */
  description: string;
  isWarning?: boolean;
  /** A neutral mark on the button, which tells the class nothing. */
  hasDot?: boolean;
}

export function OptionRow({
  description,
  isWarning = false,
  hasDot = false,
  icon,
  ...buttonProps
}: OptionRowProps): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" color={isWarning ? 'danger' : 'text'} style={styles.text}>
        {description}
      </AppText>
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : icon}
        isCompact={isNarrow}
        style={isNarrow ? styles.narrowButton : styles.button}
        {...buttonProps}
      />
      {hasDot && (
        <View
          accessible
          role="img"
          aria-label="Something is waiting"
          style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.card }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
  dot: {
    borderRadius: RADII.pill,
    borderWidth: 2,
    height: 18,
    pointerEvents: 'none',
    position: 'absolute',
    right: -4,
    top: -4,
    width: 18,
  },
  button: { width: 230 },
  narrowButton: { width: 164 },
});
