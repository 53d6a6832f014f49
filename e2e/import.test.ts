import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ok } from '@test/client';
import { CLI, runCommand, serveCompany } from './support/server';

let company;
beforeAll(async () => (company = await serveCompany()));
afterAll(() => company.remove());

const history = async () => (await ok(company.office.get('/office/api/imports'))).imports;
async function until(reached) {
  while (!reached((await history())[0])) await new Promise((resolve) => setTimeout(resolve, 10));
}

test('a refused file exits non-zero and names the flag that answers it', async () => {
  const file = join(__dirname, '../server/test/till-exports/day-or-month.csv');
  const { status, stderr } = runCommand(['import', file, '--data', company.dataDir]);
  expect([status, stderr]).toEqual([1, expect.stringContaining('--date-order')]);
  expect(await history()).toEqual([]);
});

test('a killed import is unfinished and gives no percentage until it is run again', async () => {
  const file = join(company.dataDir, 'export.csv');
  const days = ['2026-12-01', '2026-12-29', '2027-01-05'];
  const rows = Array.from({ length: 30_000 }, (_, id) => `${id},Lusail,${days[id % 3]} 12:00,2`);
  writeFileSync(file, ['Receipt,Branch,Date,Total', ...rows].join('\n'));
  const args = ['import', file, '--data', company.dataDir, '--json'];
  const child = spawn(process.execPath, [CLI, ...args], { env: { ...process.env, DATABASE_URL: '' } });
  await until((run) => run?.percent > 0);
  child.kill('SIGKILL');
  await once(child, 'exit');
  expect(await history()).toMatchObject([{ state: 'unfinished' }]);
  expect(await company.dashboard('yesterday')).toMatchObject({ reason: 'records_incomplete' });

  expect(JSON.parse(runCommand(args).stdout).takings).toBe(60_000);
  expect(await history()).toMatchObject([{ state: 'finished' }]);
  expect((await company.dashboard('yesterday')).takings).toBe(20_000);

  await ok(company.office.post(`/office/api/imports/${(await history())[0].id}/undo`));
  await until((run) => run.state === 'undone');
  expect((await ok(company.phone.get('/company'))).branches).toEqual([]);
});
