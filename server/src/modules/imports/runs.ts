import { hostname } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ImportRun, ImportState, ImportSummary } from '@owner-dashboard/shared';
import type { Selectable } from 'kysely';
import type { Database, Db } from '@/database/database';
import { codeOf } from '@/failure';
import { conflict, notFound } from '@/refusal';
import type { ImportTables } from './imports.tables';

export type RunRow = Selectable<ImportTables['imports']>;

const WORKING: ImportState[] = ['running', 'undoing'];
const SILENT_FOR_MS = 60_000;
/** Long enough for a writer in another process, which asks every millisecond, to take its turn. */
const PAUSE_MS = 3;

/** The sign of life is on the computer's clock, since `serve --now` and a command do not share the company's. */
export const thisProcess = (): Pick<RunRow, 'host' | 'pid' | 'seen_at'> => ({
  host: hostname(),
  pid: process.pid,
  seen_at: Date.now(),
});

function isAlive({ host, pid, seen_at }: RunRow): boolean {
  if (Date.now() - seen_at > SILENT_FOR_MS) return false;
  try {
    // Signal 0 only asks whether the process exists.
    return host !== hostname() || process.kill(pid, 0);
  } catch (error) {
    return codeOf(error) === 'EPERM';
  }
}

const stateOf = (run: RunRow): ImportState =>
  WORKING.includes(run.state) && !isAlive(run) ? 'unfinished' : run.state;

export const describeRun = (run: RunRow): ImportRun => ({
  id: String(run.id),
  fileName: run.file_name,
  startedAt: new Date(run.started_at).toISOString(),
  state: stateOf(run),
  percent: run.percent,
  summary: JSON.parse(run.summary) as ImportSummary,
});

export async function requireRun(db: Db, id: number | null): Promise<RunRow> {
  const run = await db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', id ?? 0)
    .executeTakeFirst();
  if (!run) throw notFound('There is no such import.');
  return run;
}

export function listRuns(db: Db, limit: number, before = Number.MAX_SAFE_INTEGER): Promise<RunRow[]> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/** The layout of each import that has not been undone. */
export async function loadLayouts(db: Db): Promise<Map<number, string>> {
  const rows = await db
    .selectFrom('imports')
    .select(['id', 'layout'])
    .where('state', '!=', 'undone')
    .orderBy('id')
    .execute();
  return new Map(rows.map(({ id, layout }) => [id, layout]));
}

export async function refuseWhileBusy(db: Db): Promise<void> {
  const working = await db.selectFrom('imports').selectAll().where('state', 'in', WORKING).execute();
  if (working.some(isAlive))
    throw conflict('Another import or undo is running; try again when it has finished.');
}

/** Makes way for this write to start an import or an undo. */
export async function takeTurn(db: Db): Promise<void> {
  await refuseWhileBusy(db);
  await db.updateTable('imports').set({ state: 'unfinished' }).where('state', 'in', WORKING).execute();
}

/** Hears of a long job's start, which is after every check, and of its progress. */
export interface Watcher {
  onStart?(run: ImportRun): void;
  onProgress?(percent: number): void;
}

/** One small write of a long job. */
export type Step = <Result>(work: (db: Db) => Promise<Result>, percent?: number) => Promise<Result>;

/** Runs the job of a run that this process has begun, and leaves it unfinished if the job fails. */
export async function inSteps(
  database: Database,
  id: number,
  watcher: Watcher,
  job: (step: Step) => Promise<void>,
): Promise<void> {
  const update = async (db: Db, values: Partial<RunRow>): Promise<boolean> => {
    const { host, pid, seen_at } = thisProcess();
    const { numUpdatedRows } = await db
      .updateTable('imports')
      .set({ ...values, seen_at })
      .where((where) => where.and({ id, host, pid }))
      .where('state', 'in', WORKING)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  };
  let percent = 0;
  let pause: Promise<void> | undefined;
  const step: Step = async (work, reached = percent) => {
    percent = Math.min(99, Math.floor(reached));
    await pause;
    const result = await database.write(async (db) => {
      if (!(await update(db, { percent })))
        throw conflict('This import stalled and another took its place; run it again.');
      return work(db);
    });
    watcher.onProgress?.(percent);
    // The job makes its next write ready meanwhile.
    pause = sleep(PAUSE_MS);
    return result;
  };
  try {
    await job(step);
  } catch (error) {
    // On a full disk this fails too, and the run shows as unfinished once the process has gone.
    await database.write((db) => update(db, { state: 'unfinished' })).catch(() => undefined);
    throw error;
  }
}
