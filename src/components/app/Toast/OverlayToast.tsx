import { useIsFocused } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Toast } from '.';

/** Covers its parent, which must hold no control. The screen's layout does not move. */
export function OverlayToast(): JSX.Element | null {
  const isFocused = useIsFocused();

  return isFocused ? <Toast isOverlay style={styles.overlay} /> : null;
}

const styles = StyleSheet.create({
  overlay: { bottom: 0, left: 0, maxWidth: 640, position: 'absolute', top: 0, width: '100%' },
});
