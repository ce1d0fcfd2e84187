import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { space, usePalette } from '@/theme';
import { useDefaultAction } from './default-action';
import { Field, useInputStyles, type FieldProps } from './field';
import { SELECT_ON_FOCUS } from './select-on-focus';
import { Text } from './text';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** Large digits, for the main number of a form. */
  figure?: boolean;
  /** Outlines it, or not, whatever has the focus: for an input that a keypad types into. */
  chosen?: boolean;
  ref?: Ref<TextInput>;
}

/** Without a visible label, for a `Field` that holds several controls. */
export function Input({
  label,
  error,
  disabled,
  figure,
  chosen,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...props
}: InputProps & Omit<FieldProps, 'hint'>): ReactElement {
  const styles = useInputStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const submit = useDefaultAction();
  const savesOnEnter = props.inputMode !== 'search' && !props.multiline;
  const selecting = selectTextOnFocus ? SELECT_ON_FOCUS : {};
  return (
    <TextInput
      onSubmitEditing={savesOnEnter ? submit : undefined}
      {...props}
      {...selecting}
      aria-label={label}
      aria-invalid={Boolean(error)}
      aria-disabled={disabled}
      readOnly={disabled}
      onFocus={(event) => {
        setFocused(true);
        selecting.onFocus?.(event);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      placeholderTextColor={palette.secondary}
      selectionColor={palette.accent}
      style={[
        styles.box,
        styles.typed,
        figure && styles.figure,
        (chosen ?? isFocused) && styles.focused,
        Boolean(error) && styles.invalid,
        disabled && styles.disabled,
      ]}
    />
  );
}

interface TextFieldProps extends InputProps, FieldProps {
  /** Stands in grey at the end of the cell. */
  unit?: string;
}

export function TextField({ hint, unit, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={props.label} error={props.error} hint={hint}>
      <View>
        <Input {...props} />
        {unit !== undefined && (
          <View style={overlay.unit}>
            <Text tone="secondary">{unit}</Text>
          </View>
        )}
      </View>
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

const overlay = StyleSheet.create({
  unit: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
