import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { recoveryCodeFieldSchema } from '../../../domain/backup/recoveryCode';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { FieldError } from '../../ui/FieldError';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';

interface EnterCodeDialogProps {
  initialCode: string;
  /** Why the last submitted code was refused. */
  errorMessage?: string;
  onSubmit(recoveryCode: string): void;
}

const formSchema = z.object({ recoveryCode: recoveryCodeFieldSchema });

export function EnterCodeDialog({
  initialCode,
  errorMessage,
  onSubmit,
}: EnterCodeDialogProps): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { recoveryCode: initialCode },
  });
  const showsRefusal = errorMessage !== undefined && !form.formState.errors.recoveryCode;

  return (
    <FormDialog
      form={form}
      icon={KeyRound}
      title="Enter the recovery code"
      message="You noted it before your first backup. The device that made the backup also shows it in Settings."
      submitLabel="Continue"
      staysOpen
      notice={showsRefusal && <FieldError>{errorMessage}</FieldError>}
      onSubmit={values => onSubmit(values.recoveryCode)}
    >
      <FormField
        control={form.control}
        name="recoveryCode"
        label="Recovery code"
        hint="Capitals, spaces and hyphens don't matter."
        autoCapitalize="characters"
        autoFocus
        multiline={isNarrow}
        spellCheck={false}
      />
    </FormDialog>
  );
}
