import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { JSX } from 'react';
import type { Settings } from '../../../domain/settings';
import { useSettingsStore } from '../../../hooks/useStores';
import { ChoiceRow, type ChoiceOption } from './ChoiceRow';
import { SettingsSection } from './SettingsSection';

const THEME_OPTIONS: ChoiceOption<Settings['themePreference']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): JSX.Element {
  const selectedPreference = useSettingsStore(state => state.settings.themePreference);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  return (
    <SettingsSection title="Appearance">
      <ChoiceRow
        icon={SunMoon}
        label="Theme"
        options={THEME_OPTIONS}
        selectedValue={selectedPreference}
        onSelect={themePreference => updateSettings({ themePreference })}
      />
    </SettingsSection>
  );
}
