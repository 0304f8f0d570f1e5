import { zodResolver } from '@hookform/resolvers/zod';
import School from 'lucide-react-native/icons/school';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { reportHeadingFormSchema } from '../../../domain/results/reportForms';
import { useSettingsStore } from '../../../hooks/useStores';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';

export function ReportHeadingDialog(): JSX.Element {
  const { schoolName = '', teacherName = '' } = useSettingsStore(state => state.settings);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const form = useForm({
    resolver: zodResolver(reportHeadingFormSchema),
    defaultValues: { schoolName, teacherName },
  });

  return (
    <FormDialog
      form={form}
      icon={School}
      title="School and teacher"
      message="Printed at the top of the term report and the parents' pages."
      onSubmit={updateSettings}
    >
      <FormField
        control={form.control}
        name="schoolName"
        label="School (optional)"
        autoCapitalize="words"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('teacherName')}
      />
      <FormField
        control={form.control}
        name="teacherName"
        label="Teacher (optional)"
        autoCapitalize="words"
      />
    </FormDialog>
  );
}
