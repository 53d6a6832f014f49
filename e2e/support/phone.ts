import { OWNER } from '@test/client';

/** The preview's stand-in for the device. */
export function panelOf(page) {
  const panel = page.getByRole('complementary', { name: 'Device panel' });
  const press = (name) => panel.getByRole('button', { name, exact: true }).click();
  const prompt = page.getByRole('alertdialog', { name: 'Unlock prompt' });
  return {
    prompt,
    unlock: () => prompt.getByRole('button', { name: 'Unlock' }).click(),
    failUnlock: () => prompt.getByRole('button', { name: 'Fail' }).click(),
    setPasscode: (on) => panel.getByLabel('Passcode is set').setChecked(on),
    setCamera: (on) => panel.getByLabel('Camera is allowed').setChecked(on),
    setAirplane: (on) => panel.getByLabel('Airplane mode').setChecked(on),
    background: () => press('Send to background'),
    returnNow: () => press('Return now'),
    returnAfterTwoMinutes: () => press('Return after 2 minutes'),
    /** A cold start, which leaves the unlock prompt showing on a paired phone. */
    reopen: () => press('Quit and reopen'),
    /** Makes the app poll at once, as any return to it does. */
    async poll() {
      await press('Send to background');
      await press('Return now');
    },
    async scan(text) {
      await panel.getByLabel('What the QR code holds').fill(text);
      await press('Scan it');
    },
  };
}

/** Taps digits on the keypad, whether it shows them in Latin or Arabic-Indic form. */
export async function tapDigits(frame, digits) {
  for (const digit of digits) {
    await frame.getByRole('button', { name: new RegExp(`^[${digit}${'٠١٢٣٤٥٦٧٨٩'[digit]}]$`) }).click();
  }
}

export async function enterPin(frame, pin = OWNER.pin) {
  await tapDigits(frame, pin);
  await frame.getByRole('button', { name: /^(Sign in|تسجيل الدخول)$/ }).click();
}

/** Gives the phone's screen any size, even one taller than the browser's window. */
export const resizePhone = (frame, width, height = 844) =>
  frame.evaluate((screen, size) => Object.assign(screen.style, size), {
    width: `${width}px`,
    height: `${height}px`,
    maxHeight: 'none',
  });

/** Opens the preview as a fresh install. `prepare(page)` runs first, as for `page.clock.install()`. */
export async function openPreview(
  newPage,
  company,
  { width = 390, height = 844, prepare = undefined, ...contextOptions } = {},
) {
  const page = await newPage({
    viewport: { width: 1000, height: Math.max(920, height + 60) },
    ...contextOptions,
  });
  await prepare?.(page);
  await page.goto(`${company.url}/phone/`);
  const frame = page.getByTestId('phone-screen');
  await resizePhone(frame, width, height);
  return { page, frame, panel: panelOf(page) };
}

/** Scans a pairing link, confirms and unlocks, which leaves the PIN screen showing. */
export async function pairPhone({ frame, panel }, link) {
  await frame.getByRole('button', { name: /QR/ }).waitFor();
  await panel.scan(link);
  await frame.getByRole('button', { name: /^(Connect|اتصال)$/ }).click();
  await panel.unlock();
}

/** Pairs, unlocks and signs in through the app's own screens. `link` and `pin` default to the test owner's. */
export async function openPhone(newPage, company, { link = undefined, pin = OWNER.pin, ...options } = {}) {
  const phone = await openPreview(newPage, company, options);
  await pairPhone(phone, link ?? (await company.newCode()).link);
  await enterPin(phone.frame, pin);
  await phone.frame.getByRole('button', { name: /^(Sign in|تسجيل الدخول)$/ }).waitFor({ state: 'detached' });
  return phone;
}
