import { deviceStorage } from './device-storage';
import { preferenceKey } from './keys';

export async function readPreference(name: string): Promise<string | null> {
  const [value] = await deviceStorage.read([preferenceKey(name)]);
  return value ?? null;
}

/** Null removes it. */
export function writePreference(name: string, value: string | null): Promise<void> {
  const key = preferenceKey(name);
  return value === null ? deviceStorage.remove([key]) : deviceStorage.write([[key, value]]);
}
