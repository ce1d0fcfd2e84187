import type { TextInputProps } from 'react-native';

// react-native-web selects only after a timer, which on a busy page swallows the first digit typed.
export const SELECT_ON_FOCUS: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  onFocus({ target }) {
    const input = target as unknown as HTMLInputElement;
    const { value } = input;
    input.select();
    // The tap that gave it the focus may yet place the caret.
    setTimeout(() => document.activeElement === input && input.value === value && input.select());
  },
};
