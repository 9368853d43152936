import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field.tsx';

interface FormFieldProps<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  /** Turns the schema's message, usually a code, into words. Without it the message shows as it is. */
  describeError?: (message: string) => string;
}

/** A TextField bound to react-hook-form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  describeError = String,
  error,
  ...props
}: FormFieldProps<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const message = fieldState.error?.message;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={message === undefined ? error : describeError(message)}
    />
  );
}
