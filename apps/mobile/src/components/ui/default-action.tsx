// In a browser, Enter in a field presses the primary button of the screen or sheet around it.
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

const Actions = createContext<Set<() => void> | null>(null);

export function DefaultActionScope({ children }: { children: ReactNode }): ReactElement {
  const [actions] = useState(() => new Set<() => void>());
  return <Actions value={actions}>{children}</Actions>;
}

export function useOfferDefaultAction(action: (() => void) | null): void {
  const actions = useContext(Actions);
  useEffect(() => {
    if (!action) return;
    actions?.add(action);
    return () => void actions?.delete(action);
  }, [actions, action]);
}

/** Nothing on a phone, whose return key only closes the keyboard. */
export function useDefaultAction(): (() => void) | undefined {
  const actions = useContext(Actions);
  if (Platform.OS !== 'web' || !actions) return undefined;
  return () => {
    const [action, other] = actions;
    if (!other) action?.();
  };
}
