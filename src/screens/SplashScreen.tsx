import type { JSX } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Logo } from '../components/app/Logo';
import { useTheme } from '../theme';

/** Matches the native launch screens, so that start-up shows one continuous image. */
export function SplashScreen(): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading Rallybeat"
      style={[styles.screen, { backgroundColor: colors.panel }]}
    >
      <StatusBar barStyle="light-content" />
      <Logo size={192} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
