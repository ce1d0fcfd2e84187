/** react-native-web presses only buttons on the space bar, not radios, tabs or switches. */
export const spaceKeyProps = (onPress: () => void): object => ({
  onKeyDown: (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
