import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { BackupSection } from '../components/settings/Backup/BackupSection';
import { AboutSection } from '../components/settings/Settings/AboutSection';
import { AlertSection } from '../components/settings/Settings/AlertSection';
import { AppearanceSection } from '../components/settings/Settings/AppearanceSection';
import { EraseDataButton } from '../components/settings/Settings/EraseDataButton';
import { ProCard } from '../components/settings/Settings/ProCard';
import { ProjectorSection } from '../components/settings/Settings/ProjectorSection';
import { SoundSection } from '../components/settings/Settings/SoundSection';
import { ZoneSection } from '../components/settings/Settings/ZoneSection';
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
          <SoundSection />
        </View>
        <View style={[styles.stack, isWide && styles.sideColumn]}>
          <ProCard />
          <BackupSection />
          <ProjectorSection />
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
