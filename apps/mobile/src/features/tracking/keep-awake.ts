import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. A browser may refuse, and tracking goes on without. */
export function keepScreenAwake(): () => void {
  // Its own tag, since the hold before may be let go after this one is taken.
  const tag = `tracking-${++holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => undefined);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
