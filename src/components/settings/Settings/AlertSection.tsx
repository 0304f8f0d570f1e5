import type { JSX } from 'react';
import { alertTypeSchema, type AlertType } from '../../../domain/session/alert';
import { LOW_EFFORT_MS, SUSTAINED_MAX_MS } from '../../../domain/session/alertRules';
import { SIGNAL_TIMEOUT_MS } from '../../../domain/session/freshness';
import { useSettingsStore } from '../../../hooks/useStores';
import { MINUTE_MS, SECOND_MS } from '../../../utils/time';
import { ALERT_ICONS } from '../../session/AlertIcons';
import type { SettingsRowLabel } from './SettingsRow';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

const ALERT_LABELS: Record<AlertType, SettingsRowLabel> = {
  sustainedMax: {
    icon: ALERT_ICONS.sustainedMax,
    label: 'Sustained max effort',
    description: `${SUSTAINED_MAX_MS / MINUTE_MS} minutes in zone 5`,
  },
  signalLost: {
    icon: ALERT_ICONS.signalLost,
    label: 'Signal lost',
    description: `No strap reading for ${SIGNAL_TIMEOUT_MS / SECOND_MS} seconds`,
  },
  lowEffort: {
    icon: ALERT_ICONS.lowEffort,
    label: 'Low effort',
    description: `${LOW_EFFORT_MS / MINUTE_MS} minutes in zone 1, except in a rest segment`,
  },
};

export function AlertSection(): JSX.Element {
  const alertsEnabled = useSettingsStore(state => state.settings.alertsEnabled);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  return (
    <SettingsSection
      title="Alerts"
      note="Silent, and never on the wall board. Changes apply at once."
    >
      {alertTypeSchema.options.map(type => (
        <SwitchRow
          key={type}
          {...ALERT_LABELS[type]}
          isOn={alertsEnabled[type]}
          onChange={isOn => updateSettings({ alertsEnabled: { ...alertsEnabled, [type]: isOn } })}
        />
      ))}
    </SettingsSection>
  );
}
