import { zodResolver } from '@hookform/resolvers/zod';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type * as z from 'zod';
import type { RowEdit } from '../../../domain/roster/import/editRows';
import type { ImportRow } from '../../../domain/roster/import/planImport';
import { rowFormSchema } from '../../../domain/roster/studentForm';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING } from '../../../theme';
import { Banner } from '../../ui/Banner';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { getRowText } from './describeImport';

interface RowDialogProps {
  row: ImportRow;
  onSave(edit: RowEdit): void;
}

export function RowDialog({ row, onSave }: RowDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const { fields } = row;
  const form = useForm({
    resolver: zodResolver(rowFormSchema),
    defaultValues: {
      displayName: fields.displayName,
      age: fields.age,
      externalId: fields.externalId,
    },
  });
  const invalidField = row.status === 'flagged' ? row.field : undefined;

  /** An unchanged value keeps following its column. Saving a flagged name confirms it. */
  function handleSubmit({
    displayName,
    age,
    externalId = '',
  }: z.output<typeof rowFormSchema>): void {
    const ageText = String(age ?? '');
    onSave({
      ...((displayName !== fields.displayName || invalidField === 'displayName') && {
        displayName,
      }),
      ...(ageText !== fields.age && { age: ageText }),
      ...(externalId !== fields.externalId && { externalId }),
      ...(row.status === 'excluded' && { isIncluded: true }),
    });
  }

  function excludeRow(): void {
    closeDialog();
    onSave({ isIncluded: false });
  }

  return (
    <FormDialog
      form={form}
      title={`Line ${row.lineNumber}`}
      message={getRowText(row)}
      onSubmit={handleSubmit}
    >
      {row.status === 'flagged' && (
        <Banner
          icon={TriangleAlert}
          title={row.reason}
          message=""
          action={{ label: 'Skip this line', onPress: excludeRow }}
        />
      )}
      <FormField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Saved as it is written here"
        autoCapitalize="words"
        autoFocus={invalidField === 'displayName'}
      />
      <View style={styles.row}>
        <FormField
          control={form.control}
          name="age"
          label="Age"
          keyboardType="number-pad"
          autoFocus={invalidField === 'age'}
          selectTextOnFocus
          containerStyle={styles.field}
        />
        <FormField
          control={form.control}
          name="externalId"
          label="Student ID"
          autoCapitalize="none"
          autoFocus={invalidField === 'externalId'}
          containerStyle={styles.field}
        />
      </View>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
