import { OFFICE_LOGIN, ok, OWNER } from '@test/client';
import { startCompany } from '@test/company';
import { outcomeOf, pairPhoneOf } from '@test/owners';

/** All that a stranger may call. Any other route, whoever adds it, has to be behind a guard. */
const OPEN = [
  'GET /',
  'GET /favicon.ico',
  'GET /health',
  'GET /office/(page)',
  'GET /pair',
  'POST /office/api/session',
  'POST /office/api/setup',
  'POST /pair/confirm',
  'POST /pair/resolve',
];
const KEY_ONLY = ['POST /auth/pin', 'POST /auth/otp', 'POST /device/disconnect'];
const ENDS_ITS_CALLER = ['POST /device/disconnect', 'DELETE /office/api/session'];
const MOUNTS = ['/', '/office', '/office/api', '/records', '/phone'];

/** Every route that Express holds, as `METHOD /path`. A layer keeps no path, so its matcher is asked. */
function routesOf(router, prefix = '') {
  return router.stack.flatMap((layer) => {
    if (layer.route) {
      const paths = [layer.route.path].flat().map((path) => (path instanceof RegExp ? '/(page)' : path));
      return Object.keys(layer.route.methods).flatMap((method) =>
        paths.map((path) => `${method.toUpperCase()} ${prefix}${path}`),
      );
    }
    if (!layer.handle.stack) return [];
    const mount = MOUNTS.find((path) => layer.match(path));
    if (!mount)
      throw new Error(`A router under "${prefix}" is mounted at a path that this test does not know.`);
    return routesOf(layer.handle, prefix + mount.replace(/\/$/, ''));
  });
}

let company, routes, credentials;
const bearer = (token) => ({ Authorization: `Bearer ${token}` });

async function signedInPhone() {
  const phone = await pairPhoneOf(company, company.staffId);
  return { ...phone, token: (await ok(phone.pin(OWNER.pin))).token };
}

async function freshCredentials() {
  const [mine, other, revoked] = await Promise.all([signedInPhone(), signedInPhone(), signedInPhone()]);
  await ok(company.office.post(`/office/api/devices/${revoked.deviceId}/revoke`));
  const oldKey = await ok(company.office.post('/office/api/integration-keys', { name: 'Old tills' }));
  await ok(company.office.post(`/office/api/integration-keys/${oldKey.id}/revoke`));
  const cookie = (await company.as().post('/office/api/session', OFFICE_LOGIN)).headers[
    'set-cookie'
  ][0].split(';')[0];
  const [cookieName, cookieValue] = cookie.split('=');
  return {
    nothing: {},
    'a signed-in phone': { 'X-Company-Key': mine.companyKey, ...bearer(mine.token) },
    'a key alone': { 'X-Company-Key': mine.companyKey },
    "a key with another phone's token": { 'X-Company-Key': mine.companyKey, ...bearer(other.token) },
    'a key with an integration key': { 'X-Company-Key': mine.companyKey, ...bearer(company.integrationKey) },
    'a token alone': bearer(mine.token),
    'a revoked key': { 'X-Company-Key': revoked.companyKey, ...bearer(revoked.token) },
    'an integration key': bearer(company.integrationKey),
    'a revoked integration key': bearer(oldKey.key),
    'a Head Office cookie': { Cookie: cookie },
    'secrets in the wrong places': {
      'X-Company-Key': company.integrationKey,
      ...bearer(cookieValue),
      Cookie: `${cookieName}=${mine.token}`,
    },
  };
}

/** The refusal that a caller must get from a route, or null if it must be let in. */
function refusalFor(route, caller) {
  if (route.includes(' /office/api')) return caller === 'a Head Office cookie' ? null : '401 signed_out';
  if (route.includes(' /records')) {
    return ['an integration key', 'a key with an integration key'].includes(caller) ? null : '401 bad_key';
  }
  if (caller === 'a signed-in phone') return null;
  if (!caller.startsWith('a key ')) return '401 revoked';
  return KEY_ONLY.includes(route) ? null : '401 expired';
}

function call(route, headers) {
  const [method, path] = route.split(' ');
  return company
    .as(headers)
    .request({ method, url: path.replace(/[:*]\w+/g, '999999'), data: method === 'GET' ? undefined : {} });
}

beforeAll(async () => {
  company = await startCompany();
  routes = routesOf(company.app.router);
  credentials = await freshCredentials();
});
afterAll(() => company.stop());

test('the walk finds routes of every kind', () => {
  expect(routes).toEqual(
    expect.arrayContaining([
      ...OPEN,
      ...KEY_ONLY,
      'GET /dashboard',
      'POST /records/sales',
      'POST /office/api/devices/:id/revoke',
    ]),
  );
});

test('every registered route opens to its own credential and no other, and is never cached', async () => {
  const faults = [];
  for (const route of routes.filter((each) => !OPEN.includes(each))) {
    for (const caller of Object.keys(credentials)) {
      const reply = await call(route, credentials[caller]);
      const refusal = refusalFor(route, caller);
      const letIn = ![401, 403].includes(reply.status) && reply.status < 500;
      if (refusal ? outcomeOf(reply) !== refusal : !letIn)
        faults.push(`${route} with ${caller}: ${outcomeOf(reply)}`);
      if (reply.headers['cache-control'] !== 'no-store' || reply.headers.etag)
        faults.push(`${route} can be cached`);
      if (letIn && ENDS_ITS_CALLER.includes(route)) credentials = await freshCredentials();
    }
  }
  expect(faults).toEqual([]);
});

test.each([
  '/Office/API/staff',
  '/office/api//staff',
  '/office/api/staff/',
  '/RECORDS/sales',
  '//dashboard',
  '/dashboard/',
])('another spelling of a path, %s, is guarded too', async (path) =>
  expect((await company.as().get(company.url + path)).status).toBe(401),
);
