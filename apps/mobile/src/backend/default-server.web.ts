/** The server that sent the page. In development the page comes from the bundler instead. */
export const defaultServerUrl = (): string =>
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
