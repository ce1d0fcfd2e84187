import * as screens from './later-screens';

export type LaterScreens = typeof screens;

/** A screen that Today does not need. A phone has it in its one bundle, and runs it when first asked. */
export const deferred = <Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] => screens[name];

export function loadLaterScreens(): void {}
