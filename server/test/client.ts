import { Agent } from 'node:https';
import axios from 'axios';

export const OFFICE_LOGIN = { email: 'office@example.com', password: 'a long enough password' };
export const OWNER = { name: 'Test Owner', pin: '482915' };

/** Calls a company's server over real HTTPS, trusting only its certificate. No status throws. */
export function clientFor(url, certificate) {
  const httpsAgent = new Agent({ ca: certificate, keepAlive: true });
  const as = (headers = {}) =>
    axios.create({
      baseURL: url,
      httpsAgent,
      headers,
      proxy: false,
      validateStatus: () => true,
      maxBodyLength: Infinity,
    });
  return { as, close: () => httpsAgent.destroy() };
}

/** The body of a reply that has to succeed. */
export async function ok(request) {
  const { status, data, config } = await request;
  if (status >= 300) throw new Error(`${config.url} answered ${status}: ${JSON.stringify(data)}`);
  return data;
}

/** Sets a new company up as Head Office would: one owner, one till system and one signed-in phone. */
export async function setUpCompany(as, token, { timeZone = undefined, companyName = 'Test Group' } = {}) {
  const setUp = await as().post('/office/api/setup', { token, companyName, timeZone, ...OFFICE_LOGIN });
  await ok(setUp);
  const cookie = setUp.headers['set-cookie'][0].split(';')[0];
  const office = as({ Cookie: cookie });
  const { key: integrationKey } = await ok(office.post('/office/api/integration-keys', { name: 'Tills' }));
  const till = as({ Authorization: `Bearer ${integrationKey}` });
  const { id: staffId } = await ok(office.post('/office/api/staff', OWNER));

  const newCode = (owner = staffId) => ok(office.post('/office/api/pairing-codes', { staffId: owner }));
  const { code } = await newCode();
  const { companyKey, deviceId } = await ok(as().post('/pair/confirm', { code, deviceName: 'Test client' }));
  const phone = as({ 'X-Company-Key': companyKey });
  const signIn = async () => {
    const session = await ok(phone.post('/auth/pin', { pin: OWNER.pin }));
    phone.defaults.headers.Authorization = `Bearer ${session.token}`;
  };
  await signIn();

  let receipts = 0;
  /** Posts sales, giving an id to any that has none. */
  const sell = async (sales) => {
    const outcome = { added: 0, updated: 0, unchanged: 0 };
    for (let from = 0; from < sales.length; from += 1000) {
      const batch = sales.slice(from, from + 1000).map((sale) => ({ id: `R-${++receipts}`, ...sale }));
      const reply = await ok(till.post('/records/sales', { sales: batch }));
      for (const name of Object.keys(outcome)) outcome[name] += reply[name];
    }
    return outcome;
  };

  /** `branch:ID` or `brand:ID` for a name. */
  const scopeOf = async (name) => {
    const { brands, branches } = await ok(phone.get('/company'));
    const branch = branches.find((each) => each.name === name);
    return branch ? `branch:${branch.id}` : `brand:${brands.find((each) => each.name === name).id}`;
  };
  const dashboard = (period = 'today', scope = 'all') =>
    ok(phone.get('/dashboard', { params: { period, scope } }));
  const tile = (id, period = 'today', scope = 'all') =>
    ok(phone.get(`/tiles/${id}`, { params: { period, scope } }));

  return {
    as,
    office,
    till,
    phone,
    cookie,
    integrationKey,
    companyKey,
    deviceId,
    staffId,
    newCode,
    signIn,
    sell,
    scopeOf,
    dashboard,
    tile,
  };
}
