import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNoticeStore } from '../../../hooks/useStores';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { TextButton } from '../../ui/TextButton';

interface ToastProps {
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing without a message. It takes space in the layout, so that it covers no control. */
export function Toast({ style }: ToastProps): JSX.Element | null {
  const { colors } = useTheme();
  const toast = useNoticeStore(state => state.toast);
  const hideToast = useNoticeStore(state => state.hideToast);
  useAnnouncement(toast?.text);

  function handleAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    toast && (
      <View style={[styles.toast, { backgroundColor: colors.primary }, style]}>
        <AppText color="onPrimary" style={styles.text}>
          {toast.text}
        </AppText>
        {toast.action && (
          <TextButton label={toast.action.label} color="onPrimary" onPress={handleAction} />
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    borderRadius: RADII.md,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
  },
  text: { flexShrink: 1, paddingVertical: SPACING.sm },
});
