import { parsePairingLink } from '@owner-dashboard/shared';
import { toDataURL } from 'qrcode';
import { ok } from '@test/client';
import { startCompany } from '@test/company';
import { atOnce, MINUTE, newOwner, outcomeOf, tally } from '@test/owners';

let company;
beforeAll(async () => (company = await startCompany()));
afterEach(() => company.moveClock(MINUTE));
afterAll(() => company.stop());

const resolve = (code, headers = {}) => company.as(headers).post('/pair/resolve', { code });
const confirm = (code, deviceName = 'A phone') => company.as().post('/pair/confirm', { code, deviceName });
const devices = async () => (await ok(company.office.get('/office/api/devices'))).devices;

test('a code is twelve consonants in groups of four, and its QR code holds the link', async () => {
  const { code, link, qr, expiresAt } = await company.newCode();
  expect(code).toMatch(/^([BCDFGHJKLMNPQRSTVWXZ]{4}-){2}[BCDFGHJKLMNPQRSTVWXZ]{4}$/);
  expect(parsePairingLink(link)).toEqual({ ok: true, address: company.url, code: code.replaceAll('-', '') });
  expect(qr).toBe(await toDataURL(link, { scale: 8 }));
  expect(Date.parse(expiresAt)).toBe(company.context.clock() + 10 * MINUTE);
});

test('resolving only looks, and takes the code in any case and spacing', async () => {
  const { code, deviceId } = await company.newCode();
  const before = await devices();
  const resolved = await ok(resolve(code.toLowerCase().replaceAll('-', ' ')));
  expect(resolved).toEqual({
    serverName: 'Test Group server',
    companyName: 'Test Group',
    companyId: expect.any(String),
    deviceId,
  });
  expect(await devices()).toEqual(before);

  const confirmed = await ok(confirm(code));
  expect(confirmed).toEqual({ ...resolved, companyKey: expect.stringMatching(/^[\w-]{43}$/) });
  expect(confirmed.companyKey).not.toBe(company.companyKey);
});

test('unknown, malformed, used and expired codes get the very same 404', async () => {
  const [used, lapsing] = [await company.newCode(), await company.newCode()];
  await ok(confirm(used.code));
  company.moveClock(10 * MINUTE - 1);
  await ok(resolve(lapsing.code));
  company.moveClock(1);
  for (const code of ['BBBBBBBBBBBB', "' or 1=1\0", used.code, lapsing.code]) {
    for (const { status, data } of [await resolve(code), await confirm(code)]) {
      expect([status, data]).toEqual([404, { error: 'not_found', message: 'Code not recognised' }]);
    }
  }
});

test('twenty phones confirming one code leave one paired', async () => {
  const before = (await devices()).length;
  const { code } = await company.newCode();
  expect(tally(await atOnce(20, () => confirm(code)))).toEqual({ 200: 1, '404 not_found': 19 });
  expect(await devices()).toHaveLength(before + 1);
});

test('an address gets ten wrong codes a minute, whatever it claims to forward for', async () => {
  const { code } = await company.newCode();
  const guesses = await atOnce(30, (index) =>
    resolve('BBBBBBBBBBBB', { 'X-Forwarded-For': `192.0.2.${index}` }),
  );
  expect(tally(guesses)).toEqual({ '404 not_found': 10, '429 too_many_tries': 20 });
  expect(outcomeOf(await confirm(code))).toBe('429 too_many_tries');
  company.moveClock(MINUTE);
  expect(outcomeOf(await confirm(code))).toBe('200');
  const { events } = await ok(company.office.get('/office/api/security-log'));
  expect(events.filter(({ kind }) => kind === 'too_many_codes')).toMatchObject([{ address: '127.0.0.1' }]);
});

test('refusals are in the language that the phone asks for', async () => {
  expect((await resolve('BBBBBBBBBBBB', { 'Accept-Language': 'ar' })).data.message).toBe('الرمز غير معروف');
  const { status, data } = await resolve(undefined, { 'Accept-Language': 'ar' });
  expect([status, data.message]).toEqual([400, 'أدخل رمز الربط الصادر من المكتب الرئيسي.']);
});

test.each([
  ['x'.repeat(500), 'x'.repeat(100)],
  ['<b>هاتف</b>\0\n', '<b>هاتف</b>'],
  [' ', 'Phone'],
])('an awkward phone name does not stop the pairing (%#)', async (sent, stored) => {
  const { deviceId } = await ok(confirm((await company.newCode()).code, sent));
  expect((await devices()).find(({ id }) => id === deviceId).name).toBe(stored);
});

test("a deactivated owner's codes stop working, and no more are issued", async () => {
  const { id } = await newOwner(company);
  const { code } = await company.newCode(id);
  await ok(company.office.post(`/office/api/staff/${id}/deactivate`));
  expect(outcomeOf(await confirm(code))).toBe('404 not_found');
  expect(outcomeOf(await company.office.post('/office/api/pairing-codes', { staffId: id }))).toBe(
    '409 conflict',
  );
});

test('Head Office sees when a phone was last seen, though polls write nothing', async () => {
  company.moveClock(5 * MINUTE);
  await devices();
  const write = jest.spyOn(company.context.database, 'write');
  await atOnce(20, () => ok(company.phone.get('/company')));
  // The half-minute save may fall among them.
  expect(write.mock.calls.length).toBeLessThanOrEqual(1);
  write.mockRestore();
  const { lastSeenAt } = (await devices()).find(({ id }) => id === company.deviceId);
  expect(Date.parse(lastSeenAt)).toBe(company.context.clock());
});
