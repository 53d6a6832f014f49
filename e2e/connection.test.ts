import { ok, OWNER } from '@test/client';
import { URI } from 'otpauth';
import { screenshot, useBrowser } from './support/browser';
import { enterPin, openPhone, openPreview, pairPhone, resizePhone, tapDigits } from './support/phone';
import { serveCompany } from './support/server';

const newPage = useBrowser();
const TAKINGS = 'QAR 8,123.45';
let company;

beforeAll(async () => {
  company = await serveCompany();
  await company.sell([
    { branch: 'West Bay', brand: 'Karak House', at: '2027-01-06T09:00:00+03:00', total: 8123.45 },
  ]);
});
afterAll(() => company.remove());

const see = (frame, text) => frame.getByText(text).filter({ visible: true }).first().waitFor();
const button = (frame, name) => frame.getByRole('button', { name, exact: true });
/** What an owner can see, and what a screen reader can reach. */
const exposed = async (frame) => `${await frame.innerText()}\n${await frame.ariaSnapshot()}`.trim();
const stored = (page) =>
  page.evaluate(() =>
    Object.fromEntries(
      Object.entries(localStorage).filter(([name]) => /^preview\.(secret|row|install)/.test(name)),
    ),
  );
const newOwner = (details) => ok(company.office.post('/office/api/staff', { ...OWNER, ...details }));

/** Lists the app's calls to the server, as paths, leaving out the preview's own files. */
function recordCalls(page, calls = []) {
  page.on('request', (request) => {
    const { pathname, protocol } = new URL(request.url());
    if (protocol === 'https:' && !pathname.startsWith('/phone/')) calls.push(pathname);
  });
  return calls;
}

async function openHome(options = {}) {
  const phone = await openPhone(newPage, company, options);
  await see(phone.frame, TAKINGS);
  return phone;
}

test('check 1: with no device passcode, the app blocks and asks the server for nothing', async () => {
  const { page, frame, panel } = await openPreview(newPage, company);
  const calls = recordCalls(page);
  await panel.setPasscode(false);
  await page.reload();
  await see(frame, 'Set a passcode on this phone to view figures');
  await screenshot(frame, 'gate-no-passcode');
  await panel.scan((await company.newCode()).link);
  expect(await frame.getByRole('textbox').count()).toBe(0);
  expect(calls).toEqual([]);

  await panel.setPasscode(true);
  await see(frame, 'Connect to your company');
});

test('check 2: a scanned code shows the server, and Cancel stores nothing and leaves the code good', async () => {
  const { page, frame, panel } = await openPreview(newPage, company);
  const { link, code } = await company.newCode();
  const { serverName } = await ok(company.as().post('/pair/resolve', { code }));
  await see(frame, 'Connect to your company');
  await screenshot(page, 'gate-preview');
  await button(frame, 'Scan QR code').click();
  await screenshot(frame, 'gate-scan');
  await panel.scan(link);
  await button(frame, 'Connect').waitFor();
  for (const fact of [serverName, 'Test Group', new URL(company.url).host])
    expect(await frame.innerText()).toContain(fact);
  await screenshot(frame, 'gate-confirm');

  await button(frame, 'Cancel').click();
  await see(frame, 'Connect to your company');
  expect(await stored(page)).toEqual({});
  expect((await company.as().post('/pair/confirm', { code, deviceName: 'Another phone' })).status).toBe(200);

  await panel.scan(link);
  await see(frame, 'Code not recognised');
});

test('check 3: PIN and authenticator lead to Home, storage holds a token but no PIN, and no other host is called', async () => {
  const { id, otpauthUrl } = await newOwner({ name: 'Careful Owner', pin: '048291', authenticator: true });
  const urls = [];
  const logged = [];
  const phone = await openPreview(newPage, company, {
    prepare(page) {
      page.on('request', (request) => urls.push(request.url()));
      page.on('console', (message) => logged.push(message.text()));
      page.on('pageerror', (error) => logged.push(`Uncaught ${error}`));
    },
  });
  const { page, frame } = phone;
  const { link } = await company.newCode(id);
  await pairPhone(phone, link);
  await enterPin(frame, '048291');
  await see(frame, 'Enter your authenticator code');
  await screenshot(frame, 'gate-authenticator');
  const otp = URI.parse(otpauthUrl).generate({ timestamp: Date.parse((await company.dashboard()).asOf) });
  await tapDigits(frame, otp);
  await see(frame, TAKINGS);
  for (const [open, close] of [
    [/^Inbox/, 'Back'],
    ['Settings', 'Back'],
    ['Assistant', 'Close'],
  ]) {
    await button(frame, open).click();
    await button(frame, close).click();
  }

  const storage = await stored(page);
  const { token } = JSON.parse(storage['preview.secret.session']);
  expect(token.length).toBeGreaterThanOrEqual(43);
  const rows = Object.keys(storage).filter((name) => name.startsWith('preview.row.'));
  expect(rows).toContainEqual(expect.stringContaining('/dashboard'));
  const everything =
    (await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))) +
    rows.map((name) => atob(storage[name]));
  const secrets = ['048291', otp, link.split('#')[1]];
  for (const secret of [...secrets, '8123.45', 'West Bay']) expect(everything).not.toContain(secret);
  for (const secret of [...secrets, token, 'Uncaught'])
    expect([...urls, ...logged].join()).not.toContain(secret);
  expect(urls.filter((url) => !url.startsWith(`${company.url}/`) && !url.startsWith('data:'))).toEqual([]);
});

test('check 7: reopened in airplane mode, the last figures show as not live, with their time', async () => {
  const { page, frame, panel } = await openHome();
  await panel.setAirplane(true);
  await page.reload();
  await panel.prompt.waitFor();
  expect(await frame.textContent()).not.toContain('QAR');
  await panel.unlock();
  await see(frame, TAKINGS);
  await see(frame, /^Not live · updated .*13:\d\d$/);
  expect(await frame.getByRole('progressbar').count()).toBe(0);
  await screenshot(frame, 'gate-offline');

  await panel.setAirplane(false);
  await frame.getByText(/Not live/).waitFor({ state: 'detached' });
});

test('check 9: revoked on the next poll, the app returns to Connect and the figures are gone', async () => {
  const { page, frame } = await openHome({ prepare: (page) => page.clock.install() });
  const { deviceId } = JSON.parse((await stored(page))['preview.secret.pairing']);
  await ok(company.office.post(`/office/api/devices/${deviceId}/revoke`));
  await page.clock.fastForward(30_000);
  await see(frame, /Head Office signed this phone out/);
  await screenshot(frame, 'gate-revoked');
  expect(await frame.textContent()).not.toContain('QAR');
  expect(await stored(page)).toEqual({});
});

test('check 12: the app switcher shows the logo only, and a return after 2 minutes asks to unlock', async () => {
  const { page, frame, panel } = await openHome();
  await button(frame, /^Period/).click();
  await frame.getByRole('dialog').waitFor();
  await panel.background();
  await frame.getByTestId('logo-cover').waitFor();
  await screenshot(frame, 'gate-cover');
  expect(await exposed(frame)).toMatch(/^\W*- img "Test Group"$/);

  await panel.returnNow();
  await frame.getByRole('dialog').waitFor();
  await panel.background();
  const calls = recordCalls(page);
  await panel.returnAfterTwoMinutes();
  await panel.prompt.waitFor();
  await screenshot(page, 'gate-unlock');
  await panel.failUnlock();
  await button(frame, 'Try again').waitFor();
  await screenshot(frame, 'gate-unlock-failed');
  expect(await exposed(frame)).not.toMatch(/QAR|Yesterday/);
  expect(calls).toEqual([]);

  await button(frame, 'Try again').click();
  await panel.unlock();
  await frame.getByRole('dialog').waitFor();
});

test('a lock keeps the scroll position', async () => {
  const { frame, panel } = await openHome({ height: 568 });
  const amount = frame.getByText(TAKINGS).first();
  await frame.getByRole('button').last().scrollIntoViewIfNeeded();
  const top = async () => (await amount.boundingBox()).y - (await frame.boundingBox()).y;
  const before = await top();
  expect(before).toBeLessThan(0);
  await panel.background();
  await panel.returnAfterTwoMinutes();
  await panel.unlock();
  await amount.waitFor();
  expect(await top()).toBe(before);
});

test('a typed code pairs with the camera denied; wrong PINs count down to a lockout; Disconnect is the way out', async () => {
  const { id } = await newOwner({ name: 'Forgetful Owner' });
  const { page, frame, panel } = await openPreview(newPage, company, { timezoneId: 'Asia/Qatar' });
  await panel.setCamera(false);
  await button(frame, 'Scan QR code').click();
  await see(frame, /The camera is off/);
  await frame.getByLabel('Pairing code').fill((await company.newCode(id)).code.toLowerCase());
  await button(frame, 'Continue').click();
  await button(frame, 'Connect').click();
  await panel.unlock();

  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await enterPin(frame, '9071');
    await see(frame, `Wrong PIN. ${left} left.`);
  }
  await page.keyboard.type('9071');
  await screenshot(frame, 'gate-pin');
  await button(frame, 'Sign in').click();
  await see(frame, /^Too many wrong tries\. Try again at 13:\d\d\.$/);
  await resizePhone(frame, 320, 568);
  await button(frame, 'Disconnect this phone').hover();
  await screenshot(frame, 'gate-pin-small');

  const { companyKey } = JSON.parse((await stored(page))['preview.secret.pairing']);
  await button(frame, 'Disconnect this phone').click();
  await button(frame, 'Disconnect').hover();
  await screenshot(frame, 'gate-disconnect');
  await Promise.all([page.waitForResponse('**/device/disconnect'), button(frame, 'Disconnect').click()]);
  await see(frame, 'This phone is disconnected, and its figures were removed.');
  expect(await stored(page)).toEqual({});
  expect((await company.as({ 'X-Company-Key': companyKey }).get('/company')).data.error).toBe('revoked');
});

test('a redirect is not followed, and a proxy’s 401 wipes nothing', async () => {
  const { page, frame, panel } = await openHome();
  const calls = recordCalls(page);
  const before = await stored(page);
  for (const reply of [
    { status: 307, headers: { location: `${company.url}/elsewhere` } },
    { status: 401, body: 'Authorization Required' },
  ]) {
    await page.route('**/dashboard?*', (route) => route.fulfill(reply), { times: 1 });
    await panel.poll();
    await see(frame, /^Not live · updated/);
    await see(frame, TAKINGS);
    await panel.poll();
    await frame.getByText(/Not live/).waitFor({ state: 'detached' });
  }
  expect(calls).not.toContain('/elsewhere');
  expect((await stored(page))['preview.secret.session']).toBe(before['preview.secret.session']);
});

test('a link’s code fills the form and leaves the address bar; in Arabic the keypad still reads left to right', async () => {
  const page = await newPage({ locale: 'ar-QA', viewport: { width: 390, height: 800 } });
  const { code } = await company.newCode();
  await page.goto(`${company.url}/phone/#code=${code}`);
  const frame = page.getByTestId('phone-screen');
  await button(frame, 'متابعة').waitFor();
  expect(page.url()).toBe(`${company.url}/phone/`);
  const panelTop = (await page.getByRole('complementary').boundingBox()).y;
  expect(panelTop).toBeGreaterThanOrEqual((await frame.boundingBox()).height);
  await screenshot(page, 'gate-connect-arabic');

  await button(frame, 'متابعة').click();
  await button(frame, 'اتصال').click();
  await page.getByRole('button', { name: 'Unlock' }).click();
  const left = async (name) => (await button(frame, name).boundingBox()).x;
  expect(await left(/^[1١]$/)).toBeLessThan(await left(/^[3٣]$/));
  await page.keyboard.type(OWNER.pin);
  await screenshot(frame, 'gate-pin-arabic');
  await page.keyboard.press('Enter');
  await see(frame, /ر\.ق/);
});
