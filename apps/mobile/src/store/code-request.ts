import { CODE_MINUTES, MINUTE_MS } from '@earthworks/shared';
import { decode, encode } from '@/storage/format';
import { readPreference, writePreference } from '@/storage/preferences';
import { useSession } from './session-state';

// A phone often restarts the app while its owner is reading the mail, so the code step is remembered.
// Failing to remember it only means asking for another code.

const PREFERENCE = 'code-request';

export async function rememberCodeRequest(email: string): Promise<void> {
  const until = Date.now() + CODE_MINUTES * MINUTE_MS;
  await writePreference(PREFERENCE, encode({ email, until })).catch(() => undefined);
  useSession.setState({ codeSentTo: email });
}

export function forgetCodeRequest(): void {
  useSession.setState({ codeSentTo: null });
  writePreference(PREFERENCE, null).catch(() => undefined);
}

export async function restoreCodeRequest(): Promise<void> {
  const request = decode<{ email: string; until: number }>(
    await readPreference(PREFERENCE).catch(() => null),
  );
  if (request && Date.now() < request.until) useSession.setState({ codeSentTo: request.email });
}
