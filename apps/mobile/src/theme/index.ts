import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { palettes, type Palette } from './palettes';
import { WIDE_FROM } from './tokens';

export * from './palettes';
export * from './tokens';

export type Scheme = keyof typeof palettes;

/** Set once at the root, so that one listener follows the system and not one for each text. */
export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);
export const usePalette = (): Palette => palettes[useScheme()];
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** Builds a style sheet for each scheme, and returns the hook that picks one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles(): T {
    return sheets[useScheme()];
  };
}
