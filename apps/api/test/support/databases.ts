import { randomUUID } from 'node:crypto';
import pg from 'pg';

export async function runOn(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A database of its own on the server that `superuserUrl` names. */
export async function createPostgresDatabase(superuserUrl: string) {
  const name = `earthworks_${randomUUID().replaceAll('-', '')}`;
  await runOn(superuserUrl, `create database ${name}`);
  const url = new URL(superuserUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runOn(superuserUrl, `drop database ${name} with (force)`) };
}
