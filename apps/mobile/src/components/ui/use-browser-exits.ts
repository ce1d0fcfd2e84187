/** Phones have no ways out of a page that the navigator does not know of. */
export const useBrowserExits: (shouldHold: () => boolean, onBack: () => void) => void = () => undefined;
