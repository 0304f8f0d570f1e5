import type { JSX } from 'react';
import { useSettingsStore } from '../../../hooks/useStores';
import { TextButton } from '../../ui/TextButton';

/** Changes the order of every list of students. */
export function NameOrderButton(): JSX.Element {
  const nameOrder = useSettingsStore(state => state.settings.nameOrder);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const isByLastName = nameOrder === 'lastName';
  return (
    <TextButton
      label={isByLastName ? 'Sort by first name' : 'Sort by last name'}
      onPress={() => updateSettings({ nameOrder: isByLastName ? 'firstName' : 'lastName' })}
    />
  );
}
