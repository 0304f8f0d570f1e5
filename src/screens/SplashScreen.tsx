import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../components/app/Logo';
import { AppText } from '../components/ui/AppText';
import { ProgressBar } from '../components/ui/ProgressBar';
import { SPACING, useTheme } from '../theme';

interface SplashScreenProps {
  /** From 0 to 1, while stored data is being migrated. */
  migrationShare?: number;
}

const PROGRESS_DELAY_MS = 1_000;
const LOGO_SIZE = 192;

/** Matches the native launch screens, so that start-up shows one continuous image. */
export function SplashScreen({ migrationShare }: SplashScreenProps): JSX.Element {
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.screen, { backgroundColor: colors.panel }]}>
      <View accessible role="progressbar" aria-label="Loading Rallybeat">
        <Logo size={LOGO_SIZE} />
      </View>
      {isSlow && migrationShare !== undefined && (
        <View style={styles.progress}>
          <AppText color="onPanel" align="center">
            Updating your lessons…
          </AppText>
          <ProgressBar
            accessibilityLabel="Updating your lessons"
            value={Math.round(migrationShare * 100)}
            max={100}
            height={8}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  progress: {
    gap: SPACING.sm,
    marginTop: LOGO_SIZE / 2 + SPACING.md,
    position: 'absolute',
    top: '50%',
    width: 240,
  },
});
