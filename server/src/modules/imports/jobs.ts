import { fork, type ChildProcess } from 'node:child_process';
import { rm } from 'node:fs/promises';
import type { ImportOptions, ImportPreview, ImportRun } from '@owner-dashboard/shared';
import type { AppContext } from '@/context';
import { codeOf } from '@/failure';
import { Refusal } from '@/refusal';
import { withCheckedFile } from './check';
import { storeFile } from './store';
import { undoImport } from './undo';

/** The hidden command that runs one of Head Office's jobs. */
export const JOB_COMMAND = 'import-job';

export type Job =
  | { kind: 'preview' | 'import'; path: string; name: string; options: ImportOptions }
  | { kind: 'undo'; id: number };

/** What a job's process is sent. The database's URL may hold a password, so it stays off the command line. */
export interface Order {
  job: Job;
  storage: { dataDir: string; url?: string };
  now: number;
}

type Answer = ImportPreview | ImportRun;
export type Report =
  | { answer: Answer }
  | { refusal: Pick<Refusal, 'status' | 'code' | 'message' | 'extra'> }
  | { failure: { code: string; message: string } };

export function reportOf(error: unknown): Report {
  if (error instanceof Refusal) return { refusal: { ...error, message: error.message } };
  return { failure: { code: codeOf(error), message: (error as Error).stack ?? String(error) } };
}

/** Does a job in this process. An import or an undo answers as soon as it has begun. */
export async function doJob(context: AppContext, job: Job, answer: (answer: Answer) => void): Promise<void> {
  if (job.kind === 'undo') return undoImport(context, job.id, { onStart: answer });
  await withCheckedFile(context, job.path, job.options, async (file) => {
    if (job.kind === 'preview') return answer({ ...file.summary, headers: file.headers });
    await storeFile(context, file, job.name, { onStart: answer });
    await rm(job.path, { force: true });
  });
}

function answerFrom(child: ChildProcess, { logger }: AppContext): Promise<Answer> {
  return new Promise((resolve, reject) => {
    let answered = false;
    child.on('message', (report: Report) => {
      if ('answer' in report) resolve(report.answer);
      else if (answered)
        logger.error(`An import stopped: ${('refusal' in report ? report.refusal : report.failure).message}`);
      else if ('failure' in report) reject(Object.assign(new Error(), report.failure));
      else
        reject(
          new Refusal(
            report.refusal.status,
            report.refusal.code,
            report.refusal.message,
            report.refusal.extra,
          ),
        );
      answered = true;
    });
    child
      .on('error', reject)
      .on('disconnect', () => reject(new Error('The importer stopped before it answered.')));
  });
}

/**
 * Runs each job in a process of its own, off the server's event loop and heap. Files are checked one at a time.
 * A job's process never keeps the server from stopping, and stops with it.
 */
export function jobRunner(context: AppContext): (job: Job) => Promise<Answer> {
  const start = (job: Job): Promise<Answer> => {
    // Once built, this file is the whole program.
    const child = fork(__filename, [JOB_COMMAND], {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const answer = answerFrom(child, context);
    const storage = { dataDir: context.dataDir, url: context.databaseUrl };
    child.send({ job, storage, now: context.clock() } satisfies Order);
    child.unref();
    child.channel?.unref();
    return answer;
  };
  let queue: Promise<unknown> = Promise.resolve();
  return (job) => {
    const answer = queue.then(() => start(job));
    queue = answer.catch(() => undefined);
    return answer;
  };
}
