import type { AppContext } from '@/context';
import type { Db } from '@/database/database';

const SAVE_EVERY_MS = 30_000;
const REFUSAL_LENGTH = 300;

/**
 * When each phone and integration key was last heard from. A poll must not cost a disk write, so this is
 * gathered in memory and saved together. Nothing is decided by it: a crash loses half a minute of it.
 */
export class Activity {
  /** The newest write of each kind for each phone and key. None moves a time back past another process's. */
  private readonly unsaved = new Map<string, (db: Db) => Promise<unknown>>();
  private readonly timer = setInterval(() => void this.save(), SAVE_EVERY_MS).unref();

  constructor(private readonly context: AppContext) {}

  phoneSeen(id: string): void {
    const now = this.context.clock();
    this.unsaved.set(`seen ${id}`, (db) =>
      db
        .updateTable('devices')
        .set({ last_seen_at: now })
        .where('id', '=', id)
        .where('last_seen_at', '<', now)
        .execute(),
    );
  }

  keyAccepted(id: string): void {
    const now = this.context.clock();
    this.unsaved.set(`accepted ${id}`, (db) =>
      db
        .updateTable('integration_keys')
        .set({ last_success_at: now })
        .where('id', '=', id)
        .where('last_success_at', '<', now)
        .execute(),
    );
  }

  keyRefused(id: string, message: string): void {
    const now = this.context.clock();
    // A refusal may quote what the till sent.
    const storable = message.slice(0, REFUSAL_LENGTH).replaceAll('\0', '');
    this.unsaved.set(`refused ${id}`, (db) =>
      db
        .updateTable('integration_keys')
        .set({ last_refusal_at: now, last_refusal: storable })
        .where('id', '=', id)
        .where('last_refusal_at', '<=', now)
        .execute(),
    );
  }

  /** Never fails: what could not be saved, as on a full disk, waits for the next time. */
  async save(): Promise<void> {
    const writes = [...this.unsaved];
    if (writes.length === 0) return;
    try {
      await this.context.database.write(async (db) => {
        for (const [, write] of writes) await write(db);
      });
      for (const [name, write] of writes) if (this.unsaved.get(name) === write) this.unsaved.delete(name);
    } catch (error) {
      this.context.logger.warn(`Could not save when phones and tills were last seen: ${String(error)}`);
    }
  }

  close(): Promise<void> {
    clearInterval(this.timer);
    return this.save();
  }
}
