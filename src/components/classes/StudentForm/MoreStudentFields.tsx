import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type JSX } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { StudentFormInput, StudentFormOutput } from '../../../domain/roster/studentForm';
import { SPACING } from '../../../theme';
import { SwitchRow } from '../../settings/Settings/SwitchRow';
import { DisclosureButton } from '../../ui/DisclosureButton';
import { FormField } from '../../ui/FormField';

interface MoreStudentFieldsProps {
  control: Control<StudentFormInput, unknown, StudentFormOutput>;
}

/** The fields that few students need. */
export function MoreStudentFields({ control }: MoreStudentFieldsProps): JSX.Element {
  const [isOpened, setIsOpened] = useState(false);
  const { errors } = useFormState({ control });
  const { field: hiddenField } = useController({ control, name: 'isHiddenOnWall' });
  const isExpanded = isOpened || 'externalId' in errors || 'targetMinutes' in errors;

  return (
    <View>
      <DisclosureButton
        label="More"
        summary="ID, own target, wall board"
        isExpanded={isExpanded}
        onChange={setIsOpened}
      />
      {isExpanded && (
        <>
          <View style={styles.row}>
            <FormField
              control={control}
              name="externalId"
              label="Student ID"
              hint="For the grades file"
              autoCapitalize="none"
              containerStyle={styles.field}
            />
            <FormField
              control={control}
              name="targetMinutes"
              label="Own target"
              hint="Active minutes a lesson"
              keyboardType="number-pad"
              containerStyle={styles.field}
            />
          </View>
          <SwitchRow
            icon={EyeOff}
            label="Hide on the wall board"
            description="Their minutes still count"
            isOn={hiddenField.value}
            onChange={hiddenField.onChange}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
