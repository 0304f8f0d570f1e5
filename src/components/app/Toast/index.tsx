import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNoticeStore } from '../../../hooks/useStores';
import { CONTROL_HEIGHT, RADII, SHADOWS, SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { TextButton } from '../../ui/TextButton';

interface ToastProps {
  /** The height of whatever covers the bottom of the parent view. */
  bottomInset: number;
}

export function Toast({ bottomInset }: ToastProps): JSX.Element | null {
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
      <View style={[styles.container, { bottom: bottomInset + SPACING.md }]}>
        <View style={[styles.toast, { backgroundColor: colors.primary }]}>
          <AppText color="onPrimary" style={styles.text}>
            {toast.text}
          </AppText>
          {toast.action && (
            <TextButton label={toast.action.label} color="onPrimary" onPress={handleAction} />
          )}
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    left: SPACING.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACING.md,
  },
  toast: {
    alignItems: 'center',
    borderRadius: RADII.md,
    boxShadow: SHADOWS.floating,
    flexDirection: 'row',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
  },
  text: { flexShrink: 1, paddingVertical: SPACING.sm },
});
