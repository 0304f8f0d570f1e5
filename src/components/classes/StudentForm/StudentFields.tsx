import type { JSX } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getMaxHr } from '../../../domain/heartRate';
import type { Student } from '../../../domain/roster/student';
import {
  ageInputSchema,
  getIdentityPreview,
  type StudentFormInput,
  type StudentFormOutput,
} from '../../../domain/roster/studentForm';
import { useSettingsStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { FormField } from '../../ui/FormField';
import { MoreStudentFields } from './MoreStudentFields';

interface StudentFieldsProps {
  control: Control<StudentFormInput, unknown, StudentFormOutput>;
  classmates: Student[];
  focusesName?: boolean;
}

export function StudentFields({
  control,
  classmates,
  focusesName = false,
}: StudentFieldsProps): JSX.Element {
  const settings = useSettingsStore(state => state.settings);
  const [displayName, initials, ageText, maxHrText] = useWatch({
    control,
    name: ['displayName', 'initials', 'age', 'maxHrOverride'],
  });
  const { suffixedName, derivedInitials, classmateWithSameInitials } = getIdentityPreview(
    { displayName, initials },
    classmates,
  );
  const age = ageInputSchema.safeParse(ageText).data;

  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        hint={suffixedName && `That name is taken, so this student will be ${suffixedName}.`}
        autoCapitalize="words"
        autoFocus={focusesName}
      />
      <View style={styles.row}>
        <FormField
          control={control}
          name="age"
          label="Age"
          hint="Optional"
          keyboardType="number-pad"
          containerStyle={styles.field}
        />
        <FormField
          control={control}
          name="maxHrOverride"
          label="Max HR"
          placeholder={String(getMaxHr({ age }, settings))}
          hint={getOverrideHint(maxHrText)}
          keyboardType="number-pad"
          containerStyle={styles.field}
        />
        <FormField
          control={control}
          name="initials"
          label="Initials"
          placeholder={derivedInitials}
          hint={classmateWithSameInitials ? 'Already used' : getOverrideHint(initials)}
          autoCapitalize="characters"
          containerStyle={styles.field}
        />
      </View>
      <MoreStudentFields control={control} />
    </>
  );
}

function getOverrideHint(text: string): string {
  return text.trim() === '' ? 'Automatic' : 'Set by you';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
