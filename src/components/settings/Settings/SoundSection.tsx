import Volume2 from 'lucide-react-native/icons/volume-2';
import type { JSX } from 'react';
import { useSettingsStore } from '../../../hooks/useStores';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

export function SoundSection(): JSX.Element {
  const playsTones = useSettingsStore(state => state.settings.playsTones);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  return (
    <SettingsSection title="Sound">
      <SwitchRow
        icon={Volume2}
        label="Lesson tones"
        description="At each new segment, go and recover. Your music keeps playing."
        isOn={playsTones}
        onChange={isOn => updateSettings({ playsTones: isOn })}
      />
    </SettingsSection>
  );
}
