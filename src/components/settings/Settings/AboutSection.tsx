import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { JSX } from 'react';
import { version } from '../../../../package.json';
import { NOT_MEDICAL_STATEMENT } from '../../../domain/notMedicalStatement';
import { AppText } from '../../ui/AppText';
import { LEGAL_PAGES } from '../Legal/legalPages';
import { LinkRow } from './LinkRow';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function AboutSection(): JSX.Element {
  const navigation = useNavigation();
  return (
    <SettingsSection title="About" note={NOT_MEDICAL_STATEMENT}>
      {(['privacy', 'terms'] as const).map(page => (
        <LinkRow
          key={page}
          icon={LEGAL_PAGES[page].icon}
          label={LEGAL_PAGES[page].title}
          description={LEGAL_PAGES[page].summary}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
      <SettingsRow icon={Info} label="Version">
        <AppText color="textSecondary">{version}</AppText>
      </SettingsRow>
    </SettingsSection>
  );
}
