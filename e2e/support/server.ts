import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { clientFor, setUpCompany } from '@test/client';

export const CLI = resolve(__dirname, '../..', process.env.BUILD_DIR ?? 'dist', 'cli.cjs');

export const newFolder = () => mkdtempSync(join(tmpdir(), 'owner-dashboard-'));

/** A real company's DATABASE_URL, left in the shell, must never receive a test's records. */
const environment = (env) => ({ ...process.env, DATABASE_URL: '', ...env });

/** Runs a command of the built program to its end. */
export const runCommand = (args, env = {}) =>
  spawnSync(process.execPath, [CLI, ...args], { encoding: 'utf8', env: environment(env) });

/** Starts `serve` or `demo` of the built program, and waits until it prints Head Office's address. */
export async function startProgram(args, { dataDir = newFolder(), port = 0, env = {}, launcher = [] } = {}) {
  const [command, ...before] = [...launcher, process.execPath];
  const child = spawn(command, [...before, CLI, ...args, '--data', dataDir, '--port', String(port)], {
    env: environment(env),
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((found, failed) => {
    const read = (chunk) => {
      output += chunk;
      const match = /(https:\/\/\S+?)\/office\//.exec(output);
      if (match) found(match[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => failed(new Error(`The server stopped:\n${output}`)));
  });
  const client = clientFor(url, readFileSync(join(dataDir, 'local-certificate.pem')));
  const stop = async (signal = 'SIGTERM') => {
    client.close();
    child.kill(signal);
    return (await exited)[0];
  };
  const remove = async () => {
    await stop();
    rmSync(dataDir, { recursive: true, force: true });
  };
  return { url, dataDir, pid: child.pid, as: client.as, output: () => output, stop, remove };
}

/** A new company on the built server with the preview on. Its clock starts at `now` and runs. */
export async function serveCompany({ now = '2027-01-06T13:00:00+03:00', env = {}, ...company } = {}) {
  const program = await startProgram(['serve', '--preview', '--now', now], { env });
  const token = /#setup=(\S+)/.exec(program.output())[1];
  return { ...program, ...(await setUpCompany(program.as, token, company)) };
}
