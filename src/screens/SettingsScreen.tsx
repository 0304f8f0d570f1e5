import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../components/ScreenLayout';
import { AboutSection } from '../components/Settings/AboutSection';
import { AlertSection } from '../components/Settings/AlertSection';
import { AppearanceSection } from '../components/Settings/AppearanceSection';
import { EraseDataButton } from '../components/Settings/EraseDataButton';
import { ProCard } from '../components/Settings/ProCard';
import { ZoneSection } from '../components/Settings/ZoneSection';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { SPACING } from '../theme';

export function SettingsScreen(): JSX.Element {
  const { isWide } = useBreakpoints();
  return (
    <ScreenLayout title="Settings" subtitle="For every class on this device" isScrollable>
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={[styles.stack, isWide && styles.mainColumn]}>
          <ZoneSection />
          <AlertSection />
        </View>
        <View style={[styles.stack, isWide && styles.sideColumn]}>
          <ProCard />
          <AppearanceSection />
          <AboutSection />
          <EraseDataButton />
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row' },
  mainColumn: { flex: 1 },
  sideColumn: { width: '46%' },
});
