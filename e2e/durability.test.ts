import { execFile } from 'node:child_process';
import { copyFileSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { openDatabase } from '@/database/database';
import { DIMENSION, monthPeriod, WHOLE_COMPANY, yearPeriod } from '@/modules/sales/parts';
import { monthOf } from '@/time/calendar';
import { OFFICE_LOGIN, ok, OWNER } from '@test/client';
import { newStorage } from '@test/database';
import { atOnce, outcomeOf } from '@test/owners';
import { BATCH_SIZE, BATCH_TOTAL, batchOf, clientsOn, usePrograms, weekOf } from './support/program';
import { CLI, runCommand } from './support/server';

const { folder, serve, newCompany } = usePrograms();

/** Checks that rollups equal raw sales and the file is sound, and returns how many batches are stored. */
async function audit(storage) {
  const database = await openDatabase(storage);
  const [sales, rollups, soundness] = await database
    .read(async (db) => [
      await db.selectFrom('sales').selectAll().execute(),
      await db.selectFrom('rollups').selectAll().execute(),
      storage.url ? null : (await sql`pragma integrity_check`.execute(db)).rows,
    ])
    .finally(() => database.close());
  if (soundness) expect(soundness).toEqual([{ integrity_check: 'ok' }]);

  const add = (sums, name, amount) => Object.assign(sums, { [name]: (sums[name] ?? 0) + amount });
  const raw = {};
  for (const { day, branch_id, total } of sales) {
    for (const period of [day, monthPeriod(monthOf(day)), yearPeriod(monthOf(day))]) {
      for (const branch of [branch_id, WHOLE_COMPANY]) add(raw, `${period} ${branch}`, total);
    }
  }
  for (const dimension of [DIMENSION.total, DIMENSION.hour, DIMENSION.payment]) {
    const rows = rollups.filter((row) => row.dimension === dimension);
    expect(rows.reduce((sums, row) => add(sums, `${row.period} ${row.branch_id}`, row.amount), {})).toEqual(
      raw,
    );
  }
  return sales.length / BATCH_SIZE;
}

test('killed outright 50 times while sales arrive, the server loses none and doubles none', async () => {
  const storage = await newStorage();
  const options = { dataDir: storage.dataDir, env: { DATABASE_URL: storage.url } };
  const company = await newCompany(options);
  let [program, made, cutOff] = [company, 0, 0];
  const unanswered = [];

  /** As a till does: sends again what was never answered, and never what was. */
  const sendOne = async (till) => {
    const number = unanswered.pop() ?? made++;
    const reply = await till.post('/records/sales', batchOf(number)).catch(() => null);
    if (!reply) return void unanswered.push(number);
    expect([reply.data.added, reply.data.unchanged].sort()).toEqual([0, BATCH_SIZE]);
    return true;
  };

  try {
    for (let kills = 0; kills < 50; kills++) {
      const { till } = clientsOn(program, company);
      await sendOne(till);
      const tills = atOnce(3, async () => {
        while (await sendOne(till));
      });
      await sleep((kills * 37) % 60);
      process.kill(program.pid, 'SIGKILL');
      await tills;
      await program.stop('SIGKILL');
      cutOff += unanswered.length;
      program = await serve(options);
    }
    const { till, phone } = clientsOn(program, company);
    while (unanswered.length) expect(await sendOne(till)).toBe(true);
    expect(cutOff).toBeGreaterThanOrEqual(50);
    expect(await weekOf(phone)).toBe(made * BATCH_TOTAL);
    await program.stop();
    expect(await audit(storage)).toBe(made);
  } finally {
    await program.stop('SIGKILL');
    await storage.remove();
  }
}, 600_000);

test('a full disk gives an error and no damage, while figures still show', async () => {
  const company = await newCompany();
  await company.stop();
  const { dataDir } = company;
  const cramped = await serve({ dataDir, launcher: ['sh', '-c', 'ulimit -f 1500 && exec "$@"', 'sh'] });
  const { till, phone } = clientsOn(cramped, company);
  let [stored, reply] = [0, null];
  while ((reply = await till.post('/records/sales', batchOf(stored))).status === 200 && stored < 2000)
    stored++;
  expect(stored).toBeGreaterThan(0);
  expect([reply.status, reply.data]).toEqual([
    507,
    { error: 'cannot_store', message: expect.stringContaining('disk is full') },
  ]);
  expect(await weekOf(phone)).toBe(stored * BATCH_TOTAL);
  await cramped.stop();
  expect(await audit({ dataDir })).toBe(stored);

  const roomy = clientsOn(await serve({ dataDir }), company);
  expect(await ok(roomy.till.post('/records/sales', batchOf(stored)))).toMatchObject({ added: BATCH_SIZE });
});

describe('backup', () => {
  test('taken under load and restored, gives the same figures, and no phone, session or code', async () => {
    const company = await newCompany();
    const { code } = await company.newCode();
    const file = join(folder(), 'backup.sqlite');
    const figuresOf = async (phone) => {
      const { takings, series } = await ok(
        phone.get('/dashboard', { params: { period: 'last7', scope: 'all' } }),
      );
      return { takings, series };
    };

    const figuresAfter = [await figuresOf(company.phone)];
    const sellMore = async () => {
      await ok(company.till.post('/records/sales', batchOf(figuresAfter.length)));
      figuresAfter.push(await figuresOf(company.phone));
    };
    while (figuresAfter.length <= 10) await sellMore();
    const backup = promisify(execFile)(process.execPath, [CLI, 'backup', file, '--data', company.dataDir], {
      env: {},
    });
    while (backup.child.exitCode === null && backup.child.signalCode === null) await sellMore();
    await backup;
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(readFileSync(file, 'latin1').includes(company.deviceId)).toBe(false);

    const dataDir = folder();
    copyFileSync(file, join(dataDir, 'company.sqlite'));
    const batches = await audit({ dataDir });
    expect(batches).toBeGreaterThanOrEqual(10);
    const restored = await serve({ dataDir });
    const old = clientsOn(restored, company);
    expect(outcomeOf(await old.phone.get('/company'))).toBe('401 revoked');
    expect(outcomeOf(await old.office.get('/office/api/staff'))).toBe('401 signed_out');
    expect(outcomeOf(await restored.as().post('/pair/confirm', { code }))).toBe('404 not_found');

    const { headers } = await restored.as().post('/office/api/session', OFFICE_LOGIN);
    const office = restored.as({ Cookie: headers['set-cookie'][0].split(';')[0] });
    const fresh = await ok(office.post('/office/api/pairing-codes', { staffId: company.staffId }));
    const { companyKey } = await ok(restored.as().post('/pair/confirm', { code: fresh.code }));
    const { token } = await ok(
      restored.as({ 'X-Company-Key': companyKey }).post('/auth/pin', { pin: OWNER.pin }),
    );
    const phone = restored.as({ 'X-Company-Key': companyKey, Authorization: `Bearer ${token}` });
    expect(await figuresOf(phone)).toEqual(figuresAfter[batches]);
    expect(await ok(old.till.post('/records/sales', batchOf(1)))).toMatchObject({ unchanged: BATCH_SIZE });
  });

  test('overwrites nothing, and leaves nothing behind when it fails', async () => {
    const company = await newCompany();
    const backUpTo = (file) => runCommand(['backup', file, '--data', company.dataDir]);
    expect(backUpTo(join(company.dataDir, 'company.sqlite'))).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/exists already/),
    });
    expect(backUpTo(join(folder(), 'missing/copy.sqlite'))).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Cannot write/),
    });

    const target = folder();
    const command = [process.execPath, CLI, 'backup', join(target, 'copy.sqlite'), '--data', company.dataDir];
    const cramped = promisify(execFile)('/bin/sh', ['-c', 'ulimit -f 70 && exec "$@"', 'sh', ...command], {
      env: {},
    });
    await expect(cramped).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^The disk is full.*\n$/),
    });
    expect(readdirSync(target)).toEqual([]);
    await ok(company.phone.get('/company'));
  });
});
