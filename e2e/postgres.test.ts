import { readdirSync } from 'node:fs';
import { ok, setUpCompany } from '@test/client';
import { newStorage } from '@test/database';
import { atOnce, newOwner, otpAt, outcomeOf, pairPhoneOf, tally, WRONG_PIN } from '@test/owners';
import { BATCH_SIZE, BATCH_TOTAL, batchOf, clientsOn, NOW, setupTokenOf, weekOf } from './support/program';
import { runCommand, startProgram } from './support/server';

const withPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

withPostgres('two server processes on one PostgreSQL', () => {
  let storage, servers, company, clients;

  beforeAll(async () => {
    storage = await newStorage();
    // Started together, so that both try to make the tables.
    servers = await atOnce(2, () =>
      startProgram(['serve', '--now', NOW], { env: { DATABASE_URL: storage.url } }),
    );
    company = await setUpCompany(servers[0].as, setupTokenOf(servers[1]));
    clients = servers.map((server) => clientsOn(server, company));
  });
  afterAll(async () => {
    for (const server of servers) await server.remove();
    await storage.remove();
  });

  test("share one set-up, done here with the other's link, and keep no database of their own", async () => {
    const again = {
      token: setupTokenOf(servers[0]),
      companyName: 'Other',
      email: 'a@example.com',
      password: 'another password',
    };
    expect(outcomeOf(await servers[1].as().post('/office/api/setup', again))).toBe('409 conflict');
    await ok(clients[1].office.get('/office/api/session'));
    expect(readdirSync(servers[0].dataDir)).not.toContain('company.sqlite');
  });

  test('agree on figures when every batch is sent to both at once', async () => {
    expect([await weekOf(clients[0].phone), await weekOf(clients[1].phone)]).toEqual([0, 0]);
    const outcomes = await atOnce(40, (index) =>
      ok(clients[index % 2].till.post('/records/sales', batchOf(Math.floor(index / 2)))),
    );
    expect(outcomes.reduce((sum, { added }) => sum + added, 0)).toBe(20 * BATCH_SIZE);
    await ok(clients[0].till.post('/records/sales', batchOf(20)));
    for (const { phone } of clients) expect(await weekOf(phone)).toBe(21 * BATCH_TOTAL);
  });

  test('share one count of wrong PINs', async () => {
    const { id, pin, phone } = await newOwner(company, { name: 'Guessed Owner' });
    const phones = [phone, await pairPhoneOf(company, id, servers[1].as)];
    expect(tally(await atOnce(50, (index) => phones[index % 2].pin(WRONG_PIN)))).toEqual({
      '401 wrong_pin': 4,
      '429 locked': 46,
    });
    expect(tally(await atOnce(2, (index) => phones[index].pin(pin)))).toEqual({ '429 locked': 2 });
    const { events } = await ok(company.office.get('/office/api/security-log'));
    expect(
      events.filter(({ kind, staffName }) => kind === 'wrong_pin' && staffName === 'Guessed Owner'),
    ).toHaveLength(5);
  });

  test('use a pairing code once between them', async () => {
    const { code } = await company.newCode();
    const replies = await atOnce(20, (index) => servers[index % 2].as().post('/pair/confirm', { code }));
    expect(tally(replies)).toEqual({ 200: 1, '404 not_found': 19 });
  });

  test("take the PIN on one and the authenticator's code, once, on either", async () => {
    const { pin, phone, otpauthUrl } = await newOwner(company, { authenticator: true });
    await phone.pin(pin);
    const code = otpAt(otpauthUrl, Date.parse((await company.dashboard()).asOf));
    await ok(servers[1].as({ 'X-Company-Key': phone.companyKey }).post('/auth/otp', { code }));
    await phone.pin(pin);
    expect(outcomeOf(await phone.otp(code))).toBe('401 wrong_otp');
  });

  test("honour each other's revocations on the very next request", async () => {
    const { pin, phone } = await newOwner(company);
    const { token } = await ok(phone.pin(pin));
    await ok(phone.open(token));
    await ok(clients[1].office.post(`/office/api/devices/${phone.deviceId}/revoke`));
    expect(outcomeOf(await phone.open(token))).toBe('401 revoked');
  });

  test('a database that cannot be opened gets one sentence, without its password', () => {
    const url = Object.assign(new URL(storage.url), {
      pathname: '/no_such_database',
      password: 'not-to-be-shown',
    });
    const { status, stderr } = runCommand(['serve', '--port', '0', '--data', storage.dataDir], {
      DATABASE_URL: url.href,
    });
    expect([status, stderr]).toEqual([1, expect.stringMatching(/^Cannot open the PostgreSQL database.*\n$/)]);
    expect(stderr).not.toContain('not-to-be-shown');
  });
});
