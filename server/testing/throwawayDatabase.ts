import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A new empty database on the PostgreSQL at `clusterUrl`. */
export async function createThrowawayDatabase(clusterUrl: string) {
  async function administer(statement: string) {
    const client = new pg.Client(clusterUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
