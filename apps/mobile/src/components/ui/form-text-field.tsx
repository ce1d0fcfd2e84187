import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './field';
import { TextField, type InputProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Parsed>
  extends InputProps, Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Says what is allowed. Shown when the form's schema refuses the value. */
  rule: string;
}

export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  rule,
  ...props
}: FormTextFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? rule : null}
    />
  );
}
