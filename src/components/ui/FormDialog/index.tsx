import { useEffect, useRef, type JSX } from 'react';
import { useFormState, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useDialog } from '../../../hooks/useDialog';
import { Dialog, type DialogProps } from '../Dialog';
import { DiscardDialog } from '../DiscardDialog';
import { FormSubmitContext } from '../FormField';

interface FormDialogProps<Input extends FieldValues, Output> extends Omit<
  DialogProps,
  'actions' | 'onDismiss'
> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel?: string;
  cancelLabel?: string;
  /** Keeps the dialog open after `onSubmit`, for entering several items in a row. */
  staysOpen?: boolean;
  isSubmitDisabled?: boolean;
  /** Called with valid values only. */
  onSubmit(values: Output): void;
}

/** A dialog of `FormField`s. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  submitLabel = 'Save',
  cancelLabel = 'Cancel',
  staysOpen = false,
  isSubmitDisabled = false,
  onSubmit,
  ...dialogProps
}: FormDialogProps<Input, Output>): JSX.Element {
  const { openDialog, closeDialog } = useDialog();
  const { control, trigger } = form;
  const { isDirty, isSubmitted, isSubmitSuccessful } = useFormState({ control });
  const typedValues = useWatch({ control });
  const wasRejected = isSubmitted && !isSubmitSuccessful;
  // The form's own `isSubmitting` changes only with the next render, which a second tap can precede.
  const isSubmitting = useRef(false);

  // An edit can fix another field's error, and the form revalidates only the edited field.
  useEffect(() => {
    if (wasRejected) {
      trigger();
    }
  }, [trigger, typedValues, wasRejected]);

  const submitForm = form.handleSubmit(values => {
    if (!staysOpen) {
      closeDialog();
    }
    onSubmit(values);
  });

  function handleSubmit(): void {
    if (!isSubmitting.current && !isSubmitDisabled) {
      isSubmitting.current = true;
      submitForm().finally(() => {
        isSubmitting.current = false;
      });
    }
  }

  const handleCancel = (): void =>
    isDirty ? openDialog(<DiscardDialog onDiscard={closeDialog} />) : closeDialog();

  return (
    <FormSubmitContext value={handleSubmit}>
      <Dialog
        {...dialogProps}
        onDismiss={handleCancel}
        actions={[
          { label: cancelLabel, variant: 'secondary', onPress: handleCancel },
          { label: submitLabel, isDisabled: isSubmitDisabled, onPress: handleSubmit },
        ]}
      />
    </FormSubmitContext>
  );
}
