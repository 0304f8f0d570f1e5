import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useNoticeStore } from '../../../hooks/useStores';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { TextButton } from '../../ui/TextButton';

interface ToastProps {
  /** Small text for a fixed size, and colours that stand out on a navy panel. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

const INLINE_COLORS = ['primary', 'onPrimary'] as const;
const OVERLAY_COLORS = ['onPanel', 'panel'] as const;

/** Renders nothing without a message. It takes space in the layout, so that it covers no control. */
export function Toast({ isOverlay = false, style }: ToastProps): JSX.Element | null {
  const { colors } = useTheme();
  const { isCompact } = useBreakpoints();
  const [fill, color] = isOverlay ? OVERLAY_COLORS : INLINE_COLORS;
  const overlayText = { size: isCompact ? 12 : 14, numberOfLines: 3, allowFontScaling: false };
  const toast = useNoticeStore(state => state.toast);
  const hideToast = useNoticeStore(state => state.hideToast);
  useAnnouncement(toast?.text);

  function handleAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    toast && (
      <View
        style={[
          styles.toast,
          isOverlay && styles.overlay,
          { backgroundColor: colors[fill] },
          style,
        ]}
      >
        <AppText
          color={color}
          style={isOverlay ? styles.overlayText : styles.text}
          {...(isOverlay && overlayText)}
        >
          {toast.text}
        </AppText>
        {toast.action && (
          <TextButton label={toast.action.label} color={color} onPress={handleAction} />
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
  overlay: { gap: 0, paddingLeft: SPACING.compact, paddingRight: SPACING.xs },
  overlayText: { flex: 1 },
});
