import { useIsFocused } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Toast } from '.';

/** Covers its parent, which must hold no control. The screen's layout does not move. */
export function OverlayToast(): JSX.Element | null {
  const isFocused = useIsFocused();

  return isFocused ? <Toast isOverlay style={StyleSheet.absoluteFill} /> : null;
}
