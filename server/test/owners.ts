import { URI } from 'otpauth';
import { ok } from './client';

export const MINUTE = 60_000;
export const WRONG_PIN = '903172';

/** Pairs one more phone for an owner. `as` says which server it then calls. */
export async function pairPhoneOf(company, staffId, as = company.as) {
  const { code } = await company.newCode(staffId);
  const { companyKey, deviceId } = await ok(as().post('/pair/confirm', { code, deviceName: 'Second phone' }));
  const client = as({ 'X-Company-Key': companyKey });
  return {
    code,
    companyKey,
    deviceId,
    client,
    pin: (pin) => client.post('/auth/pin', { pin }),
    otp: (otp) => client.post('/auth/otp', { code: otp }),
    /** Asks for something that needs a session. */
    open: (token) => client.get('/company', { headers: { Authorization: `Bearer ${token}` } }),
  };
}

/** An owner of a test's own, with one paired phone that has not signed in. */
export async function newOwner(
  company,
  { pin = '270418', authenticator = false, name = 'Second Owner' } = {},
) {
  const { id, otpauthUrl } = await ok(company.office.post('/office/api/staff', { name, pin, authenticator }));
  return { id, pin, otpauthUrl, phone: await pairPhoneOf(company, id) };
}

/** What an authenticator app enrolled from this link shows at an instant. */
export const otpAt = (otpauthUrl, timestamp) => URI.parse(otpauthUrl).generate({ timestamp });

/** A reply as `401 wrong_pin`, or `200`. */
export const outcomeOf = ({ status, data }) => `${status} ${data.error ?? ''}`.trim();

/** How many replies there were of each outcome. */
export function tally(replies) {
  const counts = {};
  for (const outcome of replies.map(outcomeOf)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export const atOnce = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)));

/** The last of several replies, each awaited before the next is sent. */
export async function inTurn(count, send) {
  for (let sent = 1; sent < count; sent++) await send();
  return send();
}
