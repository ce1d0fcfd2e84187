import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenForms = create(() => ({ count: 0 }));

/** Marks the user as busy with something that an interruption would throw away. */
export function useOpenForm(isOpen = true): void {
  useEffect(() => {
    if (!isOpen) return;
    useOpenForms.setState(({ count }) => ({ count: count + 1 }));
    return () => useOpenForms.setState(({ count }) => ({ count: count - 1 }));
  }, [isOpen]);
}

/** Whether a sheet, or a form with changes, is on the screen. */
export const useIsFormOpen = (): boolean => useOpenForms(({ count }) => count > 0);
