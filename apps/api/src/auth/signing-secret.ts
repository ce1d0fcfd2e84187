import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createDataFolder } from '../data-folder';
import type { Settings } from '../settings';

export const SIGNING_SECRET = Symbol('signing secret');

/** A link never replaces a file, so processes that start together end up with the same secret. */
async function createSecret(file: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  try {
    await link(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    await rm(draft);
  }
}

/** Kept outside the database, so that neither it nor a backup is enough to sign in. */
export async function loadSigningSecret({ SIGNING_SECRET: given, DATA_DIR }: Settings): Promise<string> {
  if (given) return given;
  const file = join(DATA_DIR, 'signing-secret');
  await createDataFolder(DATA_DIR);
  if (!existsSync(file)) await createSecret(file);
  const secret = (await readFile(file, 'utf8')).trim();
  if (secret.length < 32) throw new Error(`${file} is damaged. Delete it, and everyone signs in again.`);
  return secret;
}
