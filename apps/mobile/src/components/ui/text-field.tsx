import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme';
import { useDefaultAction } from './default-action';
import { Field, useInputStyles, type FieldProps } from './field';

interface InputProps extends Omit<TextInputProps, 'style'> {
  /** Large digits, for the main number of a form. */
  figure?: boolean;
  ref?: Ref<TextInput>;
}

/** Without a visible label, for a `Field` that holds several controls. */
export function Input({
  label,
  error,
  disabled,
  figure,
  ...props
}: InputProps & Omit<FieldProps, 'hint'>): ReactElement {
  const styles = useInputStyles();
  const palette = usePalette();
  const submit = useDefaultAction();
  const savesOnEnter = props.inputMode !== 'search' && !props.multiline;
  return (
    <TextInput
      onSubmitEditing={savesOnEnter ? submit : undefined}
      {...props}
      aria-label={label}
      aria-invalid={Boolean(error)}
      aria-disabled={disabled}
      readOnly={disabled}
      placeholderTextColor={palette.secondary}
      selectionColor={palette.accent}
      style={[
        styles.box,
        styles.typed,
        figure && styles.figure,
        Boolean(error) && styles.invalid,
        disabled && styles.disabled,
      ]}
    />
  );
}

export function TextField({ hint, ...props }: InputProps & FieldProps): ReactElement {
  return (
    <Field label={props.label} error={props.error} hint={hint}>
      <Input {...props} />
    </Field>
  );
}

export function SearchField({
  value,
  onChangeText,
}: Pick<InputProps, 'value' | 'onChangeText'>): ReactElement {
  const label = useTranslation().t('common.search');
  return (
    <Input
      label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      value={value}
      onChangeText={onChangeText}
    />
  );
}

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
