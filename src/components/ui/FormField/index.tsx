import { createContext, useContext, type JSX } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../TextField';

interface FormFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** Submits the enclosing form. The keyboard's return key calls it. */
export const FormSubmitContext = createContext<(() => void) | undefined>(undefined);

/** A `TextField` that is bound to one string value of a react-hook-form form. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Input, Output>): JSX.Element {
  const { field, fieldState } = useController({ control, name });
  const submitForm = useContext(FormSubmitContext);
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      returnKeyType="done"
      submitBehavior="submit"
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={submitForm}
      {...textFieldProps}
    />
  );
}
