import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import SaveOff from 'lucide-react-native/icons/save-off';
import type { JSX, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useAction } from '../../../hooks/mutations/useAction';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useNoticeStore } from '../../../hooks/useStores';
import { useTabBarInset } from '../../../hooks/useTabBarInset';
import { retrySave } from '../../../store/actions/diagnostics';
import { SPACING } from '../../../theme';
import { Banner } from '../../ui/Banner';
import { ScreenBackground } from '../../ui/ScreenBackground';
import { Toast } from '../Toast';

interface ScreenFrameProps {
  /** Controls on the bottom edge. They stay above the keyboard, and toasts appear above them. */
  footer?: ReactNode;
  /** For a screen whose layout must not move, and which therefore shows the toast itself. */
  hasOwnToast?: boolean;
  children: ReactNode;
}

/** The background, the "Couldn't save" banner and toasts. Every screen but the wall board has it. */
export function ScreenFrame({
  footer,
  hasOwnToast = false,
  children,
}: ScreenFrameProps): JSX.Element {
  const handleRetry = useAction(retrySave);
  const { screenMargin } = useBreakpoints();
  const hasSaveError = useNoticeStore(state => state.hasSaveError);
  const isFocused = useIsFocused();
  const showsToast = useNoticeStore(state => state.toast !== null && isFocused && !hasOwnToast);
  const tabBarInset = useTabBarInset();
  const marginStyle = { marginHorizontal: screenMargin };

  return (
    <ScreenBackground ignoresBottomInset={tabBarInset > 0}>
      {/* Android needs the padding too: an edge-to-edge window does not resize. */}
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        {hasSaveError && isFocused && (
          <Banner
            icon={SaveOff}
            title="Couldn't save"
            message="Keep Rallybeat open and it will keep trying. Check the free storage space."
            action={{ label: 'Retry', onPress: handleRetry }}
            style={[styles.banner, marginStyle]}
          />
        )}
        {/* The content ends above a toast, so the tab bar then covers none of it. */}
        <BottomTabBarHeightContext value={showsToast ? 0 : tabBarInset}>
          <View style={styles.fill}>{children}</View>
        </BottomTabBarHeightContext>
        {showsToast && (
          <Toast style={[styles.toast, marginStyle, { marginBottom: tabBarInset + SPACING.sm }]} />
        )}
        {footer && <View style={[styles.footer, marginStyle]}>{footer}</View>}
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { marginTop: SPACING.sm },
  toast: { alignSelf: 'center', marginTop: SPACING.xs },
  footer: { marginBottom: SPACING.md },
});
