import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { LEGAL_PAGES } from '../components/settings/Legal/legalPages';
import { LegalText } from '../components/settings/Legal/LegalText';
import { Card } from '../components/ui/Card';
import { SPACING } from '../theme';
import type { RootScreenProps } from '../types/navigation';

export function LegalScreen({ navigation, route }: RootScreenProps<'Legal'>): JSX.Element {
  const { title, summary, sections } = LEGAL_PAGES[route.params.page];
  return (
    <ScreenLayout title={title} subtitle={summary} onBack={navigation.goBack} isScrollable>
      <Card style={styles.card}>
        <LegalText sections={sections} />
      </Card>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', maxWidth: 800, padding: SPACING.lg, width: '100%' },
});
