import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button, type ButtonProps } from '../../ui/Button';

interface OptionRowProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
  /** What the button changes on the projector. */
  description: string;
  isWarning?: boolean;
}

export function OptionRow({
  description,
  isWarning = false,
  icon,
  ...buttonProps
}: OptionRowProps): JSX.Element {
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
  button: { width: 230 },
  narrowButton: { width: 164 },
});
