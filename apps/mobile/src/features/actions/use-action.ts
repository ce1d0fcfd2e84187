import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signal } from '@/components/ui';
import { errorText } from './error-text';

export interface Action {
  /** Ignored while the last one is still running, so a double tap acts once. */
  run: (work: () => Promise<unknown>) => void;
  isRunning: boolean;
  /** Why the last run failed, in the user's language. */
  error: string | null;
}

export function useAction(): Action {
  const { t } = useTranslation();
  const isBusy = useRef(false);
  const [isRunning, setRunning] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown } | null>(null);

  function run(work: () => Promise<unknown>): void {
    if (isBusy.current) return;
    isBusy.current = true;
    setRunning(true);
    setFailure(null);
    void work()
      .catch((cause: unknown) => {
        setFailure({ cause });
        signal('failed', errorText(t, cause));
      })
      .finally(() => {
        isBusy.current = false;
        setRunning(false);
      });
  }

  return { run, isRunning, error: failure && errorText(t, failure.cause) };
}
