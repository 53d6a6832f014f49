import { once } from 'node:events';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import BetterSqlite from 'better-sqlite3';
import { OFFICE_LOGIN, ok, OWNER } from '@test/client';
import { inTurn, newOwner, otpAt, outcomeOf, WRONG_PIN } from '@test/owners';
import { batchOf, clientsOn, NOW, setupTokenOf, usePrograms } from './support/program';
import { runCommand } from './support/server';

const { folder, serve, newCompany } = usePrograms();

function expectOneSentence(args, sentence, env = {}) {
  const { status, stdout, stderr } = runCommand(args, env);
  expect({ status, stdout, lines: stderr.trim().split('\n') }).toEqual({
    status: 1,
    stdout: '',
    lines: [expect.stringMatching(sentence)],
  });
}

const serveIn = (dataDir) => ['serve', '--port', '0', '--data', dataDir];

describe('one clear sentence for', () => {
  test('a port in use', async () => {
    const { port } = new URL((await serve()).url);
    expectOneSentence(['serve', '--data', folder(), '--port', port], `^Port ${port} is in use`);
  });

  test('a data folder that cannot be written', () => {
    const file = join(folder(), 'a-file');
    writeFileSync(file, '');
    expectOneSentence(serveIn(join(file, 'data')), /^Cannot write to the data folder/);
  });

  test('a bad certificate, with nothing stored', () => {
    const [dataDir, file] = [folder(), join(folder(), 'bad.pem')];
    writeFileSync(file, 'not a certificate');
    expectOneSentence([...serveIn(dataDir), '--cert', file, '--key', file], /bad\.pem is not a certificate/);
    expect(readdirSync(dataDir)).toEqual([]);
  });

  test('a file that is not a database, which is left as it was', () => {
    const dataDir = folder();
    writeFileSync(join(dataDir, 'company.sqlite'), 'Somebody else wrote this.');
    expectOneSentence(serveIn(dataDir), /^Cannot open .*company\.sqlite: file is not a database\.$/);
    expect(readFileSync(join(dataDir, 'company.sqlite'), 'utf8')).toBe('Somebody else wrote this.');
  });

  test('a database from a newer version, which is left as it was', async () => {
    const { dataDir, stop } = await newCompany();
    await stop();
    const file = join(dataDir, 'company.sqlite');
    new BetterSqlite(file).exec('insert into migrations values (9999)').close();
    const before = readFileSync(file);
    expectOneSentence(serveIn(dataDir), /written by a newer version/);
    expect(readFileSync(file).equals(before)).toBe(true);
  });

  test('a mistyped folder, which is not made', () => {
    const parent = folder();
    const data = ['--data', join(parent, 'typo')];
    expectOneSentence(['reset-password', ...data], /^There is no company in/);
    expectOneSentence(['backup', join(parent, 'copy.sqlite'), ...data], /^There is no company in/);
    expect(readdirSync(parent)).toEqual([]);
  });

  test('a clock, or a setting in the environment, that cannot be used', () => {
    expectOneSentence([...serveIn(folder()), '--now', 'noon'], /^--now must be/);
    expectOneSentence(serveIn(folder()), /give the company's --cert/, { OWNER_DASHBOARD_HOST: '0.0.0.0' });
  });
});

test("Head Office's page is served for any of its paths, and the preview only when asked for", async () => {
  const plain = (await serve()).as();
  const page = await ok(plain.get('/office/'));
  expect(page).toContain('<script');
  expect([await ok(plain.get('/')), await ok(plain.get('/office/owners/new'))]).toEqual([page, page]);
  for (const path of ['/office/assets/missing.js', '/office/..%2Fcli.cjs', '/phone/']) {
    expect(outcomeOf(await plain.get(path))).toBe('404 not_found');
  }
  expect(await ok((await serve({ flags: ['--preview'] })).as().get('/phone/'))).toContain('<script');
});

test("the data folder and everything in it are its user's alone", async () => {
  const { dataDir } = await newCompany({ dataDir: join(folder(), 'new/data') });
  const modes = ['', ...readdirSync(dataDir)].map((name) => statSync(join(dataDir, name)).mode & 0o077);
  expect(modes.length).toBeGreaterThan(3);
  expect(modes.filter(Boolean)).toEqual([]);
});

test('a stop lets a request in progress finish, then closes the database and exits with 0', async () => {
  const company = await newCompany();
  const { till } = clientsOn(company, company);
  const body = new PassThrough();
  const reply = till.post('/records/sales', body, {
    headers: { Expect: '100-continue' },
    transport: { request: (...args) => request(...args).once('continue', () => body.emit('heard')) },
  });
  body.write(' ');
  await once(body, 'heard');
  process.kill(company.pid, 'SIGTERM');
  const closed = () =>
    company
      .as()
      .get('/health')
      .then(closed, () => undefined);
  await closed();
  body.end(JSON.stringify(batchOf(1)));
  expect(await ok(reply)).toMatchObject({ added: 20 });
  // Signal 0 only waits.
  expect(await company.stop(0)).toBe(0);
  expect(readdirSync(company.dataDir).filter((name) => name.startsWith('company'))).toEqual([
    'company.sqlite',
  ]);
});

test('a restart keeps a lockout and sessions, and prints no second set-up link', async () => {
  const company = await newCompany();
  const { data: lock } = await inTurn(5, () => company.phone.post('/auth/pin', { pin: WRONG_PIN }));
  await company.stop('SIGKILL');
  const again = await serve({ dataDir: company.dataDir });
  const { phone } = clientsOn(again, company);
  expect((await phone.post('/auth/pin', { pin: OWNER.pin })).data).toMatchObject({
    error: 'locked',
    retryAt: lock.retryAt,
  });
  await ok(phone.get('/company'));
  expect(again.output()).not.toContain('#setup=');
});

test('reset-password works while the server runs, signs Head Office out and lifts its wait', async () => {
  const company = await newCompany();
  const signIn = async (password) =>
    outcomeOf(await company.as().post('/office/api/session', { ...OFFICE_LOGIN, password }));
  expect(await inTurn(11, () => signIn('forgotten'))).toBe('429 too_many_tries');
  const { stdout } = runCommand(['reset-password', '--data', company.dataDir]);
  expect(stdout).toContain(OFFICE_LOGIN.email);
  expect(outcomeOf(await company.office.get('/office/api/staff'))).toBe('401 signed_out');
  expect(await signIn(OFFICE_LOGIN.password)).toBe('401 wrong_password');
  expect(await signIn(/Password: +(\S+)/.exec(stdout)[1])).toBe('200');
});

test("after a whole sign-in, no PIN, code, key or token is in the server's log or its files", async () => {
  const company = await newCompany();
  const [pin, wrongPin] = ['70419283', '58203719'];
  const { phone, otpauthUrl } = await newOwner(company, { pin, authenticator: true, name: 'Findable Owner' });
  const unused = (await company.newCode()).code;
  await phone.pin(wrongPin);
  await phone.client.post('/auth/pin', Buffer.from(`{"pin":x${pin}}`), {
    headers: { 'Content-Type': 'application/json' },
  });
  await phone.pin(pin);
  const { asOf } = await company.dashboard();
  const otp = otpAt(otpauthUrl, Math.max(Date.parse(asOf), Date.parse(NOW)));
  const { token } = await ok(phone.otp(otp));
  await ok(phone.open(token));
  await company.stop('SIGKILL');

  const files = readdirSync(company.dataDir)
    .map((name) => readFileSync(join(company.dataDir, name), 'latin1'))
    .join('\n');
  expect(files).toContain('Findable Owner');
  expect(files).not.toContain(setupTokenOf(company));
  const everything = files + company.output();
  const codes = [phone.code, unused].flatMap((code) => [code, code.replaceAll('-', '')]);
  const secrets = [
    pin,
    wrongPin,
    ...codes,
    phone.companyKey,
    token,
    company.integrationKey,
    company.cookie.split('=')[1],
    OFFICE_LOGIN.password,
  ];
  expect(secrets.filter((secret) => everything.includes(secret))).toEqual([]);
  // Six digits can turn up by chance inside a hash.
  expect(new RegExp(`(?<![\\da-f])${otp}(?![\\da-f])`).test(everything)).toBe(false);
});
