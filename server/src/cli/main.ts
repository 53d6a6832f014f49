import { Command } from 'commander';
import { codeOf, isStorageFailure } from '@/failure';
import { Refusal } from '@/refusal';
import { version } from '../../../package.json';
import { backupCommand } from './backup';
import { demoCommand } from './demo';
import { importCommand, importJobCommand } from './import';
import { resetPasswordCommand } from './reset-password';
import { serveCommand } from './serve';

function describe(error: unknown): unknown {
  if (error instanceof Refusal) return error.message;
  if (isStorageFailure(error))
    return `The disk is full or failing (${codeOf(error)}); free some space and try again.`;
  // Node, SQLite and PostgreSQL put a code on what is wrong with the computer. Anything else is our own bug.
  return /^(E[A-Z]+|SQLITE_\w+)$/.test(codeOf(error)) ? `${(error as Error).message}.` : error;
}

// Everything this program writes is the company's own: its database, keys, uploads and backups.
process.umask(0o077);
// A log on a full disk, or a closed pipe, must not take the server down with it.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);

const program = new Command('owner-dashboard')
  .description("The company server behind the owners' phone app.")
  .version(version);
for (const command of [demoCommand, serveCommand, importCommand, backupCommand, resetPasswordCommand]) {
  program.addCommand(command());
}
program.addCommand(importJobCommand(), { hidden: true });
program.parseAsync().catch((error: unknown) => {
  console.error(describe(error));
  process.exitCode = 1;
});
