import type { JSX } from 'react';
import { AppPressable } from '../../ui/AppPressable';
import { SwitchIndicator } from '../../ui/SwitchIndicator';
import { SettingsRow, type SettingsRowLabel } from './SettingsRow';

interface SwitchRowProps extends SettingsRowLabel {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowLabel }: SwitchRowProps): JSX.Element {
  return (
    <AppPressable
      role="switch"
      aria-label={rowLabel.label}
      aria-checked={isOn}
      accessibilityHint={rowLabel.description}
      onPress={() => onChange(!isOn)}
    >
      <SettingsRow {...rowLabel}>
        <SwitchIndicator isOn={isOn} />
      </SettingsRow>
    </AppPressable>
  );
}
