import { screenshot, useBrowser } from './support/browser';
import { openPhone } from './support/phone';
import { serveCompany } from './support/server';

const newPage = useBrowser();
let company;
beforeAll(async () => (company = await serveCompany()));
afterAll(() => company.remove());

/** Gathers whatever the content security policy blocks on a page. */
async function watchPolicy(page, blocked) {
  await page.exposeFunction('reportBlocked', (what) => blocked.push(what));
  await page.addInitScript(`document.addEventListener('securitypolicyviolation', (event) =>
    reportBlocked(event.violatedDirective + ' ' + event.blockedURI))`);
}

test('the preview pairs and signs in with nothing blocked by the content security policy', async () => {
  const blocked = [];
  await openPhone(newPage, company, { prepare: (page) => watchPolicy(page, blocked) });
  expect(blocked).toEqual([]);
});

test("Head Office's page draws with nothing blocked, while a script put into it is", async () => {
  const [page, blocked] = [await newPage(), []];
  await watchPolicy(page, blocked);
  await page.goto(`${company.url}/office/`);
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  expect(blocked).toEqual([]);
  await expect(page.addScriptTag({ content: 'document.title = "changed"' })).rejects.toThrow(
    /Content Security Policy/,
  );
});

test.each([
  ['en', 'Connect your phone'],
  ['ar', 'اربط هاتفك'],
])(
  'a pairing link opened in a browser (%s) says what to do, and leaves the code good',
  async (locale, heading) => {
    const { code, link } = await company.newCode();
    const page = await newPage({ locale, viewport: { width: 390, height: 600 } });
    await page.goto(link);
    expect(await page.getByRole('heading').innerText()).toBe(heading);
    await screenshot(page, `pair-link-${locale}`);
    expect((await company.as().post('/pair/resolve', { code })).status).toBe(200);
  },
);
