import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import type { LaterScreens } from './deferred';
import { NotLoadedScreen } from './problem-screens';

// React.lazy would not do: it never tries again, and draws its fallback once even for a script that is here.
const useLaterScreens = create<{ screens?: LaterScreens; hasFailed?: boolean }>(() => ({}));

/** Called as soon as the first screen is up, so an open page holds its whole build before a new one replaces it. */
export function loadLaterScreens(): void {
  if (useLaterScreens.getState().screens) return;
  import('./later-screens').then(
    (screens) => useLaterScreens.setState({ screens }),
    () => useLaterScreens.setState({ hasFailed: true }),
  );
}

/** The script may belong to a build that is gone. With no page to be had, a reload would lose Today too. */
function reloadIfPossible(): void {
  fetch('/').then(({ ok }) => ok && location.reload(), loadLaterScreens);
}

export function deferred<Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] {
  return function Deferred(props: object): ReactElement | null {
    const { screens, hasFailed } = useLaterScreens();
    useEffect(loadLaterScreens, []);
    if (!screens) return hasFailed ? <NotLoadedScreen onRetry={reloadIfPossible} /> : null;
    const Loaded = screens[name] as ComponentType<object>;
    return <Loaded {...props} />;
  } as LaterScreens[Name];
}
