import { randomUUID } from 'node:crypto';
import pg from 'pg';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(sql) {
  if (!POSTGRES_URL)
    throw new Error('TEST_DATABASE_URL is not set. These tests need a PostgreSQL server.');
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** A database of its own on the PostgreSQL server. */
export async function createDatabase(template = 'template0') {
  const name = `stepwell_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${template}`);
  return {
    name,
    url: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
