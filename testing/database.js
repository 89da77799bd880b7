import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database. Without TEST_DATABASE_URL its `url` is blank, meaning SQLite. */
export async function freshDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  if (!serverUrl) return { url: '', drop: async () => {} };
  const name = `kidney_test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
  return { url, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}
