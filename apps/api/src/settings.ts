import { resolve } from 'node:path';
import { z } from 'zod';
import { DEFAULT_WEB_DIR } from './installation';

const listOf = <T extends z.ZodType<string, string>>(item: T): z.ZodType<string[], string | undefined> =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const folder = (fallback: string): z.ZodType<string, string | undefined> =>
  z
    .string()
    .default(fallback)
    .transform((path) => resolve(path));

const PORT_ERROR = { error: 'must be a number from 0 to 65535' };
const PROXY_ERROR = {
  error: 'must list the addresses or ranges of your proxies, such as 127.0.0.1 or 10.0.0.0/8',
};
const proxySchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])], PROXY_ERROR)
  .refine((proxy) => !proxy.endsWith('/0'), PROXY_ERROR);
const originSchema = z
  .url({ protocol: /^https?$/, error: 'must list origins, such as http://localhost:8081' })
  .transform((url) => new URL(url).origin);

const settingsSchema = z
  .object({
    PORT: z.coerce.number(PORT_ERROR).int(PORT_ERROR).min(0, PORT_ERROR).max(65535, PORT_ERROR).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: folder('data'),
    WEB_DIR: folder(DEFAULT_WEB_DIR),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, { error: 'must look like postgres://user:password@host/database' })
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' })
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(/\S@\S/, { error: 'must hold an e-mail address, such as log@example.com' })
      .optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'must look like https://log.example.com' })
      .transform((url) => new URL(url).origin)
      .optional(),
    NEW_COMPANIES: z.enum(['on', 'off'], { error: 'must be on or off' }).default('on'),
    SIGNING_SECRET: z.string().min(32, { error: 'must be at least 32 characters' }).optional(),
    TRUST_PROXY: listOf(proxySchema),
    CORS_ORIGINS: listOf(originSchema),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is',
  });

export const SETTINGS = Symbol('settings');
export type Settings = z.output<typeof settingsSchema>;

/** An empty variable counts as unset. Errors never repeat the value, which may hold a password. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Error(`${String(issue?.path[0])} ${issue?.message}.`);
}

/** Which database the settings point at, without its password. */
export function databaseName({ DATABASE_URL, DATA_DIR }: Settings): string {
  if (!DATABASE_URL) return `the embedded database in ${DATA_DIR}`;
  return `PostgreSQL at ${DATABASE_URL.replace(/^[^/]*\/\/(.*@)?|\?.*$/g, '')}`;
}
