import type { TextInputProps } from 'react-native';

/** Props with which typing replaces what an input holds. */
export const SELECT_ON_FOCUS: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: true,
};
