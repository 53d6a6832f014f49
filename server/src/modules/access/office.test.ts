import { COMPANY_LIMITS } from '@owner-dashboard/shared';
import { OFFICE_LOGIN, ok } from '@test/client';
import { startCompany, startEmptyServer } from '@test/company';
import { atOnce, inTurn, MINUTE, outcomeOf, tally } from '@test/owners';
import { issueSetupToken } from './office.service';

describe('a server that is not set up', () => {
  let server;
  beforeEach(async () => (server = await startEmptyServer()));
  afterEach(() => server.stop());

  const setUp = (changes = {}) =>
    server.as().post('/office/api/setup', {
      token: server.setupToken,
      companyName: 'New Group',
      ...OFFICE_LOGIN,
      ...changes,
    });

  test('answers phones and tills with 503, never with the 401 that would wipe a phone', async () => {
    const client = server.as({ 'X-Company-Key': 'a key of the real folder' });
    const replies = await Promise.all([
      client.get('/dashboard'),
      client.get('/office/api/session'),
      ...['/auth/pin', '/pair/resolve', '/records/sales', '/office/api/session'].map((path) =>
        client.post(path, {}),
      ),
    ]);
    expect(tally(replies)).toEqual({ '503 not_set_up': 6 });
    expect(await ok(client.get('/health'))).toEqual({ ok: true, setUp: false });
  });

  test('is set up once, by its link, which a mistake in the form does not use up', async () => {
    expect(tally([await setUp({ token: 'guess' }), await setUp({ token: undefined })])).toEqual({
      '403 bad_setup_link': 2,
    });
    for (const mistake of [
      { password: 'short' },
      { password: 'ك'.repeat(37) },
      { email: 'none' },
      { timeZone: 'Doha' },
      { companyName: ' ' },
    ]) {
      expect(outcomeOf(await setUp(mistake))).toBe('400 invalid');
    }
    expect(tally(await atOnce(3, () => setUp()))).toEqual({ 200: 1, '409 conflict': 2 });
    expect(await issueSetupToken(server.context)).toBeNull();
  });

  test('takes as long a company name as the form and a rename do', () =>
    ok(setUp({ companyName: 'x'.repeat(COMPANY_LIMITS.nameLength) })));

  test('has a link that lapses after a day', async () => {
    server.moveClock(1440 * MINUTE);
    expect(outcomeOf(await setUp())).toBe('403 bad_setup_link');
  });
});

describe('Head Office', () => {
  let company;
  beforeAll(async () => (company = await startCompany()));
  afterAll(() => company.stop());

  const signIn = (changes = {}) => company.as().post('/office/api/session', { ...OFFICE_LOGIN, ...changes });
  const browserOf = ({ headers }) => company.as({ Cookie: headers['set-cookie'][0].split(';')[0] });
  const session = async (browser) => outcomeOf(await browser.get('/office/api/session'));

  test('signs in with a guarded cookie, which signing out ends on the server', async () => {
    const reply = await signIn({ email: ' Office@Example.com ' });
    expect(reply.data).toEqual({
      email: OFFICE_LOGIN.email,
      companyName: 'Test Group',
      timeZone: 'Asia/Qatar',
    });
    expect(reply.headers['set-cookie'][0]).toMatch(
      /^__Host-.*; Path=\/;.*; HttpOnly; Secure; SameSite=Strict$/,
    );
    const browser = browserOf(reply);
    await ok(browser.delete('/office/api/session'));
    expect([await session(browser), await session(company.office)]).toEqual(['401 signed_out', '200']);
  });

  test('has a session that lapses after twelve hours', async () => {
    const browser = browserOf(await signIn());
    await company.wait(720 * MINUTE);
    expect(await session(browser)).toBe('401 signed_out');
  });

  test('allows an address ten wrong passwords in a quarter of an hour', async () => {
    const replies = await atOnce(25, (index) =>
      signIn(index % 2 ? { password: 'wrong' } : { email: 'a@example.com' }),
    );
    expect(tally(replies)).toEqual({ '401 wrong_password': 10, '429 too_many_tries': 15 });
    expect(outcomeOf(await signIn())).toBe('429 too_many_tries');
    company.moveClock(15 * MINUTE);
    expect(outcomeOf(await signIn())).toBe('200');
  });

  test.each([
    [{ 'Sec-Fetch-Site': 'cross-site' }, '403 cross_site'],
    [{ 'Sec-Fetch-Site': 'same-site' }, '403 cross_site'],
    [{ Origin: 'https://shop.example.com' }, '403 cross_site'],
    [{ Origin: 'null' }, '403 cross_site'],
    [{ 'Sec-Fetch-Site': 'same-origin' }, '200'],
  ])('takes requests only from its own page: %j', async (headers, outcome) => {
    const reply = await company.office.post(
      '/office/api/pairing-codes',
      { staffId: company.staffId },
      { headers },
    );
    expect(outcomeOf(reply)).toBe(outcome);
  });

  test.each(['0000', '1234', '7890', '87654321', '٥٥٥٥', '135', '135792468', '13 57', 1357])(
    'refuses the PIN %j without repeating it',
    async (pin) => {
      for (const [path, body] of [
        ['staff', { name: 'Owner', pin }],
        [`staff/${company.staffId}/pin`, { pin }],
      ]) {
        const { status, data } = await company.office.post(`/office/api/${path}`, body);
        expect(status).toBe(400);
        expect(data.message).not.toContain(String(pin));
      }
    },
  );

  test.each([
    'staff/none/deactivate',
    'devices/none/revoke',
    'devices/%00/revoke',
    'integration-keys/1/revoke',
  ])('says that %s names nothing', async (path) =>
    expect(outcomeOf(await company.office.post(`/office/api/${path}`))).toBe('404 not_found'),
  );

  test("shows each integration key's last success and last refusal, and revokes it at once", async () => {
    const { id, key } = await ok(company.office.post('/office/api/integration-keys', { name: 'Kiosk' }));
    const listed = async () =>
      (await ok(company.office.get('/office/api/integration-keys'))).keys.find((one) => one.id === id);
    const sell = (total) =>
      company
        .as({ Authorization: `Bearer ${key}` })
        .post('/records/sales', { sales: [{ id: 1, branch: 'West Bay', at: '2027-01-06T12:00', total }] });
    const now = () => new Date(company.context.clock()).toISOString();
    expect(await listed()).toEqual({
      id,
      name: 'Kiosk',
      createdAt: now(),
      revokedAt: null,
      lastSuccessAt: null,
      lastRefusal: null,
    });

    await ok(sell(10));
    const lastSuccessAt = now();
    company.moveClock(MINUTE);
    await sell('ten');
    expect(await listed()).toMatchObject({
      lastSuccessAt,
      lastRefusal: { at: now(), message: 'sales[0].total must be a number.' },
    });

    await ok(company.office.post(`/office/api/integration-keys/${id}/revoke`));
    expect(outcomeOf(await sell(10))).toBe('401 bad_key');
    expect(await listed()).toMatchObject({
      revokedAt: now(),
      lastSuccessAt,
      lastRefusal: { message: 'This integration key has been revoked.' },
    });
  });

  test('pages the security log, newest first, with nothing missed or repeated', async () => {
    await inTurn(55, () => ok(company.office.post('/office/api/integration-keys', { name: 'One of many' })));
    const first = await ok(company.office.get('/office/api/security-log'));
    const second = await ok(
      company.office.get('/office/api/security-log', { params: { cursor: first.nextCursor } }),
    );
    const ids = [...first.events, ...second.events].map(({ id }) => Number(id));
    expect(ids).toEqual(ids.map((_, index) => ids.length - index));
    expect([second.events.at(-1).kind, second.nextCursor]).toEqual(['company_set_up', null]);
  });

  test('changes its password only with the current one, and signs other browsers out', async () => {
    const change = (currentPassword) =>
      company.office.post('/office/api/password', { currentPassword, newPassword: 'quite another password' });
    expect(outcomeOf(await change('wrong'))).toBe('400 invalid');
    const other = browserOf(await signIn());
    const changed = browserOf(await change(OFFICE_LOGIN.password));
    expect([await session(other), await session(changed)]).toEqual(['401 signed_out', '200']);
    expect(outcomeOf(await signIn())).toBe('401 wrong_password');
    await ok(signIn({ password: 'quite another password' }));
  });
});
