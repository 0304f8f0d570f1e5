import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

/** The height that the floating tab bar covers, with the safe area below it. 0 outside the tabs. */
export function useTabBarInset(): number {
  return useContext(BottomTabBarHeightContext) ?? 0;
}
