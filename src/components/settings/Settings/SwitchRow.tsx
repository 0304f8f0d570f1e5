import type { JSX } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { SettingsRow, type SettingsRowLabel } from './SettingsRow';

interface SwitchRowProps extends SettingsRowLabel {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowLabel }: SwitchRowProps): JSX.Element {
  const { colors } = useTheme();
  // A native switch is under 44 points high, so the row takes taps. Screen readers use the switch.
  return (
    <AppPressable role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <SettingsRow {...rowLabel}>
        <Switch
          accessibilityLabel={rowLabel.label}
          value={isOn}
          trackColor={{ false: colors.borderStrong, true: colors.success }}
          ios_backgroundColor={colors.borderStrong}
          onValueChange={onChange}
          style={styles.switch}
        />
      </SettingsRow>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // On iOS, the default is `flex-start`.
  switch: { alignSelf: 'center' },
});
