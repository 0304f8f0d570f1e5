import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { SettingsRow, type SettingsRowLabel } from './SettingsRow';

interface LinkRowProps extends SettingsRowLabel {
  value?: string;
  onPress(): void;
}

/** A row that opens a dialog or a screen. */
export function LinkRow({ value, onPress, ...rowLabel }: LinkRowProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <AppPressable onPress={() => onPress()}>
      <SettingsRow {...rowLabel}>
        {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        <ChevronRight color={colors.text} size={20} />
      </SettingsRow>
    </AppPressable>
  );
}
