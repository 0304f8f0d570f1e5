import type { JSX } from 'react';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { AppText } from '../../ui/AppText';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useNewClassPrompt } from '../Classes/useNewClassPrompt';
import { PickerSection } from './PickerSection';

interface DestinationPickerProps {
  classes: SchoolClass[];
  selectedId: string | undefined;
  onSelect(classId: string): void;
}

export function DestinationPicker({
  classes,
  selectedId,
  onSelect,
}: DestinationPickerProps): JSX.Element {
  const promptNewClass = useNewClassPrompt(onSelect);
  return (
    <PickerSection title="To which class?" action={{ label: 'New class', onPress: promptNewClass }}>
      {classes.length > 0 ? (
        <SegmentedControl
          accessibilityLabel="To which class?"
          options={classes.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={selectedId ?? ''}
          onSelect={onSelect}
        />
      ) : (
        <AppText color="textSecondary">There is no other class yet.</AppText>
      )}
    </PickerSection>
  );
}
