import { randomUUID } from 'node:crypto';
import pg from 'pg';

export async function runOn(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A database of its own on the server that `superuserUrl` names: empty, or a copy of `template`. */
export async function createPostgresDatabase(superuserUrl: string, template = 'template1') {
  const name = `earthworks_${randomUUID().replaceAll('-', '')}`;
  await runOn(superuserUrl, `create database ${name} template ${template}`);
  const url = new URL(superuserUrl);
  url.pathname = name;
  return { name, url: url.href, drop: () => runOn(superuserUrl, `drop database ${name} with (force)`) };
}
