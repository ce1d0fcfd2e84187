import { focusManager, QueryClient } from '@tanstack/react-query';
import { watchForeground } from '@/store/foreground';
import { useRecords } from '@/store/records';
import { useSession } from '@/store/session';

// Nothing is kept once its screen is left, and being offline is an error to show, not a pause.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { gcTime: 0, retry: false, networkMode: 'always' } },
});

/**
 * Refetches what is on screen when a queued write has been answered or the app comes back to the
 * foreground, and forgets it all at a change of user.
 */
export function keepQueriesCurrent(): () => void {
  const stopRecords = useRecords.subscribe(({ pending }, before) => {
    if (pending.size < before.pending.size) void queryClient.invalidateQueries();
  });
  const stopSession = useSession.subscribe(({ user }, before) => {
    if (user?.id !== before.user?.id) queryClient.clear();
  });
  const stopForeground = watchForeground((isInFront) => focusManager.setFocused(isInFront));
  return () => {
    stopForeground();
    stopRecords();
    stopSession();
  };
}
