import { OFFICE_LOGIN } from '@test/client';
import { screenshot } from './browser';

/** A browser far from Qatar, so that a time on the browser's own clock would show. */
const DESKTOP = { viewport: { width: 1280, height: 860 }, timezoneId: 'America/Los_Angeles' };

/** Opens Head Office at a link. `press` and `fill` act on the open dialog, or else on the page. */
export async function visitOffice(newPage, link) {
  const page = await newPage(DESKTOP);
  await page.goto(link);
  const dialog = page.getByRole('dialog');
  const press = (name, within = page) => within.getByRole('button', { name, exact: true }).click();
  const field = (label) => page.getByLabel(label, { exact: true }).last();
  const fill = async (values) => {
    for (const [label, value] of Object.entries(values)) {
      if (value === true) await field(label).check();
      else if ((await field(label).evaluate((input) => input.tagName)) === 'SELECT')
        await field(label).selectOption({ label: value });
      else await field(label).fill(value);
    }
  };
  const picture = (name) =>
    screenshot({ screenshot: (to) => page.screenshot({ ...to, animations: 'disabled' }) }, `office-${name}`);
  return {
    page,
    dialog,
    press,
    field,
    fill,
    picture,
    see: (text) => page.getByText(text).first().waitFor(),
    row: (text) => page.getByRole('row').filter({ hasText: text }),
    go: (name) => page.getByRole('navigation').getByRole('link', { name }).click(),
    chooseFile: (name, content) =>
      page.locator('input[type=file]').setInputFiles({ name, mimeType: '', buffer: Buffer.from(content) }),
    /** Fills the open dialog in, presses its button and waits for it to close. */
    async submit(button, values = {}) {
      const title = await dialog.getByRole('heading').first().innerText();
      await fill(values);
      await picture(`dialog-${title.toLowerCase().match(/\w+/g).join('-')}`);
      await press(button, dialog);
      await page.getByRole('dialog', { name: title }).waitFor({ state: 'detached' });
    },
  };
}

export const signIn = (office, password = OFFICE_LOGIN.password) =>
  office.submit('Sign in', { 'E-mail': OFFICE_LOGIN.email, Password: password });

export async function openOffice(newPage, company, pageName) {
  const office = await visitOffice(newPage, `${company.url}/office/`);
  await signIn(office);
  await office.page.waitForURL(/#\/(inbox|first-steps)/);
  await office.go(pageName);
  return office;
}
