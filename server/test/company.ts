import { makeLocalCertificate } from '@/config/certificates';
import { openContext } from '@/config/data-folder';
import { issueSetupToken } from '@/modules/access/office.service';
import { startServer } from '@/server';
import { clientFor, OFFICE_LOGIN, ok, setUpCompany } from './client';
import { newStorage } from './database';

let madeCertificate;

/** The real server, in this process and not yet set up. Its clock stands still until `moveClock`. */
export async function startEmptyServer({ now = '2027-01-06T13:00:00+03:00', ...options } = {}) {
  const certificate = await (madeCertificate ??= makeLocalCertificate());
  const storage = await newStorage();
  let instant = Date.parse(now);
  const context = await openContext(storage, () => instant);
  const server = await startServer(context, { port: 0, certificate, ...options });
  const client = clientFor(server.url, certificate.cert);
  return {
    ...server,
    context,
    as: client.as,
    setupToken: await issueSetupToken(context),
    moveClock(milliseconds) {
      instant += milliseconds;
    },
    async stop() {
      client.close();
      await server.close();
      await context.database.close();
      await storage.remove();
    },
  };
}

/** A set-up company on real HTTPS and a real database, with everything that `setUpCompany` gives. */
export async function startCompany({ now = undefined, ...details } = {}) {
  const server = await startEmptyServer({ now });
  const company = await setUpCompany(server.as, server.setupToken, details);
  const signInOffice = async () => {
    const reply = await server.as().post('/office/api/session', OFFICE_LOGIN);
    await ok(reply);
    company.office.defaults.headers.Cookie = reply.headers['set-cookie'][0].split(';')[0];
  };
  /** Moves the clock, and signs the phone and Head Office in again so that their clients keep working. */
  const setNow = async (iso) => {
    server.moveClock(Date.parse(iso) - server.context.clock());
    await Promise.all([company.signIn(), signInOffice()]);
  };
  const wait = (milliseconds) => setNow(new Date(server.context.clock() + milliseconds).toISOString());
  return { ...server, ...company, setNow, wait };
}
