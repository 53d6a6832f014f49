import { ok } from '@test/client';
import { screenshot, useBrowser } from './support/browser';
import { openPhone } from './support/phone';
import { runCommand, serveCompany, startProgram } from './support/server';

const newPage = useBrowser();
const printed = (program, label) => new RegExp(`${label}: +(\\S+)`).exec(program.output())[1];

let demo;
beforeAll(async () => {
  // Not a URL that anything answers: the demo must not even try it.
  demo = await startProgram(['demo'], { env: { DATABASE_URL: 'postgres://%' } });
});
afterAll(() => demo.remove());

async function signIn() {
  const code = printed(demo, 'Pairing code');
  const { companyKey } = await ok(demo.as().post('/pair/confirm', { code, deviceName: 'Test client' }));
  const key = { 'X-Company-Key': companyKey };
  const { token } = await ok(demo.as(key).post('/auth/pin', { pin: printed(demo, 'PIN') }));
  return demo.as({ ...key, Authorization: `Bearer ${token}` });
}

test('everything that it prints works, before and after a restart', async () => {
  const code = printed(demo, 'Pairing code').replaceAll('-', '');
  expect(printed(demo, 'Phone preview')).toBe(`${demo.url}/phone/#code=${code}`);
  expect(demo.output()).toMatch(/Loading[^]*100%[^]*certificate/);
  const login = { email: printed(demo, 'E-mail'), password: printed(demo, 'Password') };
  await ok(demo.as().post('/office/api/session', login));
  const lastFullMonth = async () =>
    (await ok((await signIn()).get('/tiles/month_by_month'))).detail.series[9];
  const before = await lastFullMonth();

  await demo.stop('SIGKILL');
  demo = await startProgram(['demo'], { dataDir: demo.dataDir });
  expect(demo.output()).not.toContain('Loading');
  expect(await lastFullMonth()).toEqual(before);
});

test('the preview pairs with a fresh link and shows the silent branch', async () => {
  const { frame } = await openPhone(newPage, demo, await ok(demo.as().get('/phone/demo')));
  await frame.getByTestId('tile-needs_look').getByText('Al Wakrah').waitFor();
  expect(await frame.getByTestId(/^tile-/).count()).toBe(20);
  await screenshot(frame, 'demo-home');
});

test('serve refuses the demo’s folder, and the demo refuses a real company’s', async () => {
  const served = runCommand(['serve', '--data', demo.dataDir, '--port', '0']);
  expect([served.status, served.stderr]).toEqual([1, expect.stringContaining('holds the demo')]);

  const real = await serveCompany();
  try {
    const { status, stderr } = runCommand(['demo', '--data', real.dataDir, '--port', '0']);
    expect([status, stderr]).toEqual([1, expect.stringContaining('holds a real company')]);
    expect((await ok(real.phone.get('/company'))).branches).toEqual([]);
    expect((await real.as().get('/phone/demo')).data.pin).toBeUndefined();
  } finally {
    await real.remove();
  }
});
