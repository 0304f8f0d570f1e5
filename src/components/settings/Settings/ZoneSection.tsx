import Calculator from 'lucide-react-native/icons/calculator';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Target from 'lucide-react-native/icons/target';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { estimateMaxHr } from '../../../domain/heartRate';
import { settingsSchema, type HrFormula } from '../../../domain/settings';
import { useDialog } from '../../../hooks/useDialog';
import { useSettingsStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { ChoiceRow, type ChoiceOption } from './ChoiceRow';
import { DefaultMaxHrDialog } from './DefaultMaxHrDialog';
import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';
import { ThresholdsDialog } from './ThresholdsDialog';
import { ZoneExample } from './ZoneExample';

const EXAMPLE_AGE = 12;

const FORMULA_OPTIONS: ChoiceOption<HrFormula>[] = [
  { value: 'tanaka', label: '208 − 0.7 × age' },
  { value: 'fox', label: '220 − age' },
];

const MVPA_ZONE_OPTIONS = [...settingsSchema.shape.mvpaFromZone.values].map(zone => ({
  value: zone,
  label: String(zone),
}));

export function ZoneSection(): JSX.Element {
  const { openDialog } = useDialog();
  const settings = useSettingsStore(state => state.settings);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const exampleMaxHr = estimateMaxHr(EXAMPLE_AGE, settings.hrFormula);

  return (
    <SettingsSection
      title="Zones"
      note="Changes apply from the next lesson. Past results stay the same."
    >
      <ChoiceRow
        icon={Calculator}
        label="Max HR formula"
        description={`${exampleMaxHr} bpm at age ${EXAMPLE_AGE}`}
        options={FORMULA_OPTIONS}
        selectedValue={settings.hrFormula}
        onSelect={hrFormula => updateSettings({ hrFormula })}
      />
      <LinkRow
        icon={HeartPulse}
        label="Default max HR"
        description="When age is unknown"
        value={`${settings.defaultMaxHr} bpm`}
        onPress={() => openDialog(<DefaultMaxHrDialog />)}
      />
      <View style={styles.thresholds}>
        <LinkRow
          icon={SlidersHorizontal}
          label="Zone thresholds"
          description={`${settings.thresholds.join(' / ')}% of max HR`}
          onPress={() => openDialog(<ThresholdsDialog />)}
        />
        <ZoneExample maxHr={settings.defaultMaxHr} thresholds={settings.thresholds} />
      </View>
      <ChoiceRow
        icon={Target}
        label="First MVPA zone"
        description="Where moderate effort starts"
        options={MVPA_ZONE_OPTIONS}
        selectedValue={settings.mvpaFromZone}
        onSelect={mvpaFromZone => updateSettings({ mvpaFromZone })}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  thresholds: { paddingBottom: SPACING.compact },
});
