import X from 'lucide-react-native/icons/x';
import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface DialogTitleBarProps {
  title: string;
  subtitle?: string;
  avatar?: ReactNode;
  onClose(): void;
}

export function DialogTitleBar({
  title,
  subtitle,
  avatar,
  onClose,
}: DialogTitleBarProps): JSX.Element {
  return (
    <View style={styles.bar}>
      {avatar}
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} style={styles.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.compact,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1 },
  close: { marginRight: -SPACING.sm },
});
