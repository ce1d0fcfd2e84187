/** Phones press a focused control on the space bar by themselves. */
export const spaceKeyProps: (onPress: () => void) => object = () => ({});
