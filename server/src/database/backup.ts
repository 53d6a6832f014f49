import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import BetterSqlite from 'better-sqlite3';
import { codeOf } from '@/failure';
import { conflict, invalid } from '@/refusal';

function using(file: string, work: (sqlite: BetterSqlite.Database) => void): void {
  const sqlite = new BetterSqlite(file, { fileMustExist: true });
  try {
    work(sqlite);
  } finally {
    sqlite.close();
  }
}

/**
 * Copies one consistent view of the embedded database, with the `emptied` tables' rows wiped. It runs no
 * migration, so it is safe before an upgrade. `target` appears only once the copy is whole and on disk.
 */
export function backUp(source: string, target: string, emptied: readonly string[]): void {
  if (existsSync(target)) throw conflict(`${target} exists already; choose a new name for the backup.`);
  const partial = `${target}.${process.pid}.partial`;
  try {
    writeFileSync(partial, '', { mode: 0o600 });
  } catch (error) {
    throw invalid(
      `Cannot write ${target} (${codeOf(error)}); choose a folder that exists and that this user may write to.`,
    );
  }
  try {
    using(source, (live) => live.prepare('vacuum into ?').run(partial));
    using(partial, (copy) => {
      copy.pragma('secure_delete = ON');
      copy.pragma('synchronous = FULL');
      copy.exec(`begin; ${emptied.map((table) => `delete from ${table};`).join(' ')} commit`);
    });
    renameSync(partial, target);
  } finally {
    rmSync(partial, { force: true });
  }
}
