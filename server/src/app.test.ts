import { gzipSync } from 'node:zlib';
import { ok } from '@test/client';
import { startCompany } from '@test/company';
import { outcomeOf } from '@test/owners';

let company;
beforeAll(async () => (company = await startCompany()));
afterEach(() => jest.restoreAllMocks());
afterAll(() => company.stop());

const postRaw = (client, path, body, headers = {}) =>
  client.post(path, Buffer.from(body), { headers: { 'Content-Type': 'application/json', ...headers } });
const SIX_MB = JSON.stringify({ sales: [], padding: ' '.repeat(6 * 1024 * 1024) });

test('broken JSON gets one sentence, in the language of the phone, that repeats none of it', async () => {
  const send = (headers) => postRaw(company.phone, '/auth/pin', '{"pin": x482915}', headers);
  expect((await send({})).data).toEqual({ error: 'invalid', message: 'The request is not valid JSON.' });
  expect((await send({ 'Accept-Language': 'ar' })).data.message).toBe('الطلب ليس بصيغة JSON صحيحة.');
});

test('a body over 5 MB is refused, compressed or not, and a stranger is refused before it is read', async () => {
  const refusal = { error: 'too_large', message: 'The request is too large: send at most 5 MB at a time.' };
  expect((await postRaw(company.till, '/records/sales', SIX_MB)).data).toEqual(refusal);
  expect(
    (await postRaw(company.till, '/records/sales', gzipSync(SIX_MB), { 'Content-Encoding': 'gzip' })).data,
  ).toEqual(refusal);
  expect(outcomeOf(await postRaw(company.as(), '/records/sales', '{broken'))).toBe('401 bad_key');
  expect(outcomeOf(await company.as().post('/pair/resolve', { code: 'B'.repeat(20_000) }))).toBe(
    '413 too_large',
  );
});

test("a till's JSON is read whatever content type it is sent as", async () => {
  const body = JSON.stringify({ sales: [{ id: 1, branch: 'West Bay', at: '2027-01-06T12:00', total: 5 }] });
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  expect(await ok(postRaw(company.till, '/records/sales', body, headers))).toMatchObject({ added: 1 });
});

test('unknown and unreadable paths get JSON refusals', async () => {
  for (const [client, path] of [
    [company.phone, '/nothing'],
    [company.till, '/records/nothing'],
    [company.office, '/office/api/nothing'],
    [company.as(), '/phone/'],
  ]) {
    expect(outcomeOf(await client.get(path))).toBe('404 not_found');
  }
  expect(outcomeOf(await company.office.post('/office/api/devices/%E0%A4%A/revoke'))).toBe('400 invalid');
});

test('a reply is never "not modified", and carries the security headers', async () => {
  const { status, headers } = await company.phone.get('/company', { headers: { 'If-None-Match': '*' } });
  expect(status).toBe(200);
  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  expect(headers['content-security-policy']).toContain("default-src 'self'");
  expect(Object.keys(headers).join(' ')).not.toMatch(/etag|x-powered-by|access-control|strict-transport/);
});

test('a failing database is a logged 500 that gives nothing away and wipes no phone', async () => {
  const logged = jest.spyOn(company.context.logger, 'error').mockImplementation(() => undefined);
  jest.spyOn(company.context.database, 'read').mockRejectedValue(new Error('the inner cause'));
  const { status, data } = await company.phone.get('/company?secret=in-the-url');
  expect([status, data]).toEqual([
    500,
    { error: 'failed', message: 'Something went wrong on the server. Try again shortly.' },
  ]);
  expect(logged.mock.calls).toEqual([[expect.stringContaining('the inner cause')]]);
  expect(logged.mock.calls[0][0]).not.toContain('in-the-url');
  expect((await company.as().get('/health')).status).toBe(500);
});

test('the pairing link, opened in a browser, says what to do and names no company', async () => {
  const page = await ok(company.as().get('/pair'));
  expect(page).toContain('Open the app');
  expect(page).not.toContain('Test Group');
  expect(await ok(company.as({ 'Accept-Language': 'ar-QA' }).get('/pair'))).toContain('dir="rtl"');
});
