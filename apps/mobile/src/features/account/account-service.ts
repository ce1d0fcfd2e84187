import { MINUTE_MS } from '@earthworks/shared';
import { addNetworkStateListener } from 'expo-network';
import { watchForeground } from '@/store/foreground';
import { refreshAccount, useSession } from '@/store/session';
import { finishSignOuts } from '@/store/sign-outs';

function contactServer(): void {
  void finishSignOuts();
  const { user, company } = useSession.getState();
  // A member's account is read at each sync. Someone with no company is waiting for an invitation.
  if (user && !company) refreshAccount().catch(() => undefined);
}

/** Does the server calls that no sync covers, until the returned function is called. */
export function startAccountService(): () => void {
  const timer = setInterval(contactServer, MINUTE_MS);
  const network = addNetworkStateListener(({ isConnected }) => isConnected && contactServer());
  const stopWatchingForeground = watchForeground((isInFront) => isInFront && contactServer());
  contactServer();
  return () => {
    clearInterval(timer);
    network.remove();
    stopWatchingForeground();
  };
}
