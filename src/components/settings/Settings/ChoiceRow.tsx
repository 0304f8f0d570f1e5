import type { JSX } from 'react';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SettingsRow, type SettingsRowLabel } from './SettingsRow';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface ChoiceRowProps<Value> extends SettingsRowLabel {
  options: ChoiceOption<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function ChoiceRow<Value>({
  icon,
  label,
  description,
  ...controlProps
}: ChoiceRowProps<Value>): JSX.Element {
  const { isNarrow } = useBreakpoints();
  return (
    <SettingsRow icon={icon} label={label} description={description} isStacked={isNarrow}>
      <SegmentedControl accessibilityLabel={label} {...controlProps} />
    </SettingsRow>
  );
}
