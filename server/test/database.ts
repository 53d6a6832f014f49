import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

export async function onPostgres(statement) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for `openDatabase`: a folder, and a schema of its own when TEST_DATABASE_URL names a PostgreSQL. */
export async function newStorage() {
  const dataDir = mkdtempSync(join(tmpdir(), 'owner-dashboard-'));
  const removeFolder = () => rmSync(dataDir, { recursive: true, force: true });
  if (!process.env.TEST_DATABASE_URL) return { dataDir, url: undefined, remove: async () => removeFolder() };

  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create schema ${schema}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  const remove = async () => {
    removeFolder();
    await onPostgres(`drop schema ${schema} cascade`);
  };
  return { dataDir, url: url.href, remove };
}
