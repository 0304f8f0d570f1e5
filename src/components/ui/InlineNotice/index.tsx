import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../AppText';

interface InlineNoticeProps {
  icon: LucideIcon;
  text: string;
}

/** One line of information that needs no action. */
export function InlineNotice({ icon: Icon, text }: InlineNoticeProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={styles.notice}>
      <Icon color={colors.textSecondary} size={14} style={styles.icon} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, maxWidth: '100%' },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
