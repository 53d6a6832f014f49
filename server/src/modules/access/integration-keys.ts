import { randomUUID } from 'node:crypto';
import type { IntegrationKey, NewIntegrationKey } from '@owner-dashboard/shared';
import type { AppContext } from '@/context';
import type { Db } from '@/database/database';
import { notFound } from '@/refusal';
import { toIso, toIsoOrNull } from '@/time/instants';
import { digestOf, newSecret } from './secrets';
import { logEvent } from './security-log';

/** `address` is where tills reach this server. */
export function makeIntegrationKey(
  { database, clock }: AppContext,
  name: string,
  address: string,
): Promise<NewIntegrationKey> {
  const [id, key] = [randomUUID(), newSecret()];
  return database.write(async (db) => {
    await db
      .insertInto('integration_keys')
      .values({ id, name, key_hash: digestOf(key), created_at: clock() })
      .execute();
    await logEvent(db, clock(), 'key_made', { deviceName: name });
    return { id, key, address };
  });
}

export async function revokeIntegrationKey(db: Db, id: string, now: number): Promise<void> {
  const key = await db.selectFrom('integration_keys').selectAll().where('id', '=', id).executeTakeFirst();
  if (!key) throw notFound('There is no such integration key.');
  if (key.revoked_at !== null) return;
  await db.updateTable('integration_keys').set({ revoked_at: now }).where('id', '=', id).execute();
  await logEvent(db, now, 'key_revoked', { deviceName: key.name });
}

export async function listIntegrationKeys(db: Db): Promise<IntegrationKey[]> {
  const rows = await db.selectFrom('integration_keys').selectAll().orderBy('created_at', 'desc').execute();
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    createdAt: toIso(row.created_at),
    revokedAt: toIsoOrNull(row.revoked_at),
    lastSuccessAt: toIsoOrNull(row.last_success_at),
    lastRefusal:
      row.last_refusal === null ? null : { at: toIso(row.last_refusal_at), message: row.last_refusal },
  }));
}
