import Presentation from 'lucide-react-native/icons/presentation';
import type { JSX } from 'react';
import { useSettingsStore } from '../../../hooks/useStores';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

export function ProjectorSection(): JSX.Element {
  const showsWall = useSettingsStore(state => state.settings.displayMode === 'wall');
  const updateSettings = useSettingsStore(state => state.updateSettings);

  return (
    <SettingsSection title="Projector">
      <SwitchRow
        icon={Presentation}
        label="Wall board on the projector"
        description={
          showsWall
            ? 'Names stay on this tablet. Turn off to mirror it, names included.'
            : 'Off: a connected display mirrors this tablet, names included.'
        }
        isOn={showsWall}
        onChange={isOn => updateSettings({ displayMode: isOn ? 'wall' : 'mirror' })}
      />
    </SettingsSection>
  );
}
