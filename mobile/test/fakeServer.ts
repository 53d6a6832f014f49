import { fakePhone } from './fakePhone';
import * as fixtures from './fixtures';

const json = (body, status = 200) => new Response(JSON.stringify(body), { status });
const refusal = (status, error, more = {}) => json({ error, message: `Refused: ${error}`, ...more }, status);

/** The ways in which the fake server, or whatever stands in front of it, can be told to fail. */
const FAULTS = {
  '5xx': () => refusal(503, 'unavailable'),
  timeout: ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason))),
  'portal page': () => new Response('<html>Sign in to the Wi-Fi</html>'),
  'portal JSON': () => json({ captive: true }),
  'proxy 401': () => refusal(401, 'unauthorized'),
  'proxy 401 page': () => new Response('revoked', { status: 401 }),
  'too many': () => refusal(429, 'rate_limited'),
  'bad certificate': () =>
    Promise.reject(new Error('fetch failed: The certificate for this server is invalid.')),
  redirect({ headers }, init) {
    if (init.redirect === 'error')
      throw new Error("fetch failed: Redirect is not allowed when redirect mode is 'error'");
    fakeServer.requests.push({ origin: 'https://elsewhere.example.com', headers });
    return json({});
  },
};

let issued = 0;

/** The company's server, answering from fixtures at the edge of `expo/fetch`. For the phone's tests only. */
export const fakeServer = {
  reset() {
    Object.assign(this, {
      requests: [],
      takings: { today: 8123.45, yesterday: 6543.21 },
      companyKey: null,
      token: null,
      needsOtp: false,
      pinPassed: false,
      attemptsRemaining: 5,
      retryAt: null,
      /** A key of FAULTS, or null. */
      fault: null,
      /** While this is a list, each reply is worked out at once and then waits in it to be let go. */
      held: null,
    });
  },

  expire() {
    this.token = null;
  },

  revoke() {
    this.companyKey = null;
  },

  count(path) {
    return this.requests.filter((request) => request.path === path).length;
  },

  async fetch(request, init) {
    if (!fakePhone.online) throw new Error('fetch failed: The Internet connection appears to be offline.');
    const { origin, pathname: path, searchParams } = new URL(request.url);
    const body = request.method === 'POST' ? await request.json() : undefined;
    const call = { origin, path, body, period: searchParams.get('period'), headers: request.headers };
    this.requests.push(call);
    if (origin !== fixtures.SERVER_URL) return new Response('Not found', { status: 404 });
    if (this.fault) return FAULTS[this.fault](request, init);
    const reply = this.answer(call);
    if (this.held) await new Promise((release) => this.held.push(release));
    return reply;
  },

  answer({ path, body, period, headers }) {
    if (path.startsWith('/pair/')) return this.pair(path, body.code);
    if (!this.companyKey || headers.get('X-Company-Key') !== this.companyKey) return refusal(401, 'revoked');
    if (path.startsWith('/auth/')) return this.signIn(body);
    if (path === '/device/disconnect') {
      this.revoke();
      return json({});
    }
    if (!this.token || headers.get('Authorization') !== `Bearer ${this.token}`)
      return refusal(401, 'expired');

    const [, route, id, action] = path.split('/');
    const takings = this.takings[period ?? 'today'] ?? 0;
    if (route === 'company') return json(fixtures.company);
    if (route === 'dashboard') return json(fixtures.dashboard(takings, period));
    if (route === 'tiles') return json(fixtures.tilePage(id, takings));
    if (route === 'assistant') return json(id === 'ask' ? fixtures.answer(body.conversationId, takings) : {});
    if (route !== 'inbox') return refusal(404, 'not_found');
    if (!id) return json({ items: [fixtures.inboxItem], nextCursor: null });
    return json({
      ...fixtures.inboxItem,
      ...(action === 'handle' && { status: 'handled', handledReason: body.reason }),
    });
  },

  pair(path, code) {
    if (code !== fixtures.CODE) return refusal(404, 'not_found');
    if (path === '/pair/resolve') return json(fixtures.pairing);
    this.companyKey = `company-key-${++issued}`;
    return json({ ...fixtures.pairing, companyKey: this.companyKey });
  },

  signIn({ pin, code }) {
    if (code && !this.pinPassed) return refusal(401, 'pin_required');
    const right = code ? code === fixtures.OTP : pin === fixtures.PIN;
    if (!right) this.attemptsRemaining -= 1;
    const { attemptsRemaining, retryAt } = this;
    if (attemptsRemaining <= 0) return refusal(429, 'locked', { retryAt });
    if (!right) return refusal(401, code ? 'wrong_otp' : 'wrong_pin', { attemptsRemaining });
    this.pinPassed = !code && this.needsOtp;
    if (this.pinPassed) return refusal(401, 'otp_required');
    this.token = `session-token-${++issued}`;
    const expiresAt = new Date(Date.now() + 12 * 3_600_000).toISOString();
    return json({ token: this.token, expiresAt, ownerId: 'o1', ownerName: 'Test Owner' });
  },
};

fakeServer.reset();
