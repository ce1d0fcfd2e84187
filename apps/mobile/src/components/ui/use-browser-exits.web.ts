import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

const backListeners = new Set<(event: PopStateEvent) => void>();

// A window calls its listeners in the order they were added, and this one must come before the router's.
addEventListener('popstate', (event) => backListeners.forEach((listener) => listener(event)));

/** The browser's Back button and closing the tab both bypass the navigator's own guard. */
export function useBrowserExits(shouldHold: () => boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const [path] = useState(usePathname());
  const isHeld = useEffectEvent(() => isFocused && shouldHold());
  const back = useEffectEvent(onBack);

  useEffect(() => {
    let entry: { state: unknown; url: string } | undefined;
    const note = (): void => {
      if (location.pathname === path) entry = { state: history.state, url: location.href };
    };
    const onPop = (event: PopStateEvent): void => {
      if (!entry || location.pathname === path || !isHeld()) return;
      event.stopImmediatePropagation();
      history.pushState(entry.state, '', entry.url);
      back();
    };
    const onUnload = (event: BeforeUnloadEvent): void => {
      if (isHeld()) event.preventDefault();
    };

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    // The router sets the address after the page appears, but always before a field can change.
    for (const type of ['input', 'click', 'keydown']) addEventListener(type, note, options);
    backListeners.add(onPop);
    addEventListener('beforeunload', onUnload, options);
    return () => {
      listening.abort();
      backListeners.delete(onPop);
    };
  }, [path]);
}
