import { OFFICE_LOGIN, OWNER } from '@test/client';
import { useBrowser } from './support/browser';
import { openOffice, visitOffice } from './support/office';
import { openPhone } from './support/phone';
import { serveCompany, startProgram } from './support/server';

const newPage = useBrowser();
let server;
afterEach(() => server.remove());

test('a new company goes from its set-up link to takings on a phone, using only the page', async () => {
  server = await startProgram(['serve', '--preview', '--now', '2027-01-06T13:00:00+03:00']);
  const office = await visitOffice(newPage, /https:\S+#setup=\S+/.exec(server.output())[0]);
  const { page, press, field, submit, see, go, picture, chooseFile } = office;
  await submit('Create company', {
    'Company name': 'Pearl Group',
    'E-mail': OFFICE_LOGIN.email,
    Password: OFFICE_LOGIN.password,
    'Repeat the password': OFFICE_LOGIN.password,
  });
  await see('Bring in your sales');
  expect(page.url()).not.toContain('setup');
  await picture('first-steps');

  await press('Add owner');
  await submit('Save', { Name: OWNER.name, PIN: OWNER.pin });
  await page.getByRole('link', { name: 'Choose an owner' }).click();
  await press('Pair a phone');
  const link = `${await field('Server address').inputValue()}/pair#${await field('Pairing code').inputValue()}`;
  await see(/until 6 Jan 2027, 13:1\d/);
  await picture('pairing');
  const { frame, panel } = await openPhone(newPage, server, { link });
  await see('is paired');
  await press('Done');

  await go('Till exports');
  const rows = ['1,West Bay,2026-12-30 12:00,100.00', '2,West Bay,2027-01-06 12:00,80.00'];
  await chooseFile('sales.csv', ['Receipt,Branch,Date,Total', ...rows].join('\n'));
  await see('QAR 180.00');
  await picture('import-preview');
  await press('Import');
  await page.getByText('Imported', { exact: true }).waitFor();
  await picture('imports');
  await panel.poll();
  await frame.getByTestId('hero-takings').getByText('80.00').waitFor();
  await go('First steps');
  await see('The dashboard is running');
});

test('an import asks for what the file does not say, stores nothing until told, and can be undone', async () => {
  server = await serveCompany();
  const { page, press, fill, submit, see, picture, chooseFile } = await openOffice(
    newPage,
    server,
    'Till exports',
  );
  await chooseFile('till.csv', 'Receipt,Date,Total\n1,03/04/2026 12:00,25.00\n2,05/04/2026 12:00,30.00');
  const questions = { 'Branch of every row': 'Lusail', '03/04/2027 means': '3 April (day first)' };
  while (Object.keys(questions).length > 0) {
    const next = page.locator('label', { hasText: new RegExp(Object.keys(questions).join('|')) });
    const label = await next.innerText();
    await picture('import-question');
    await fill({ [label]: questions[label] });
    delete questions[label];
    await press('Check again');
  }
  await see('3–5 April 2026');
  const branches = async () => (await server.office.get('/office/api/branches')).data.branches;
  expect(await branches()).toEqual([]);
  await press('Change how it is read');
  await picture('import-columns');
  await press('Import');
  await page.getByText('Imported', { exact: true }).waitFor();
  expect(await branches()).toMatchObject([{ name: 'Lusail', lastSaleAt: '2026-04-05T09:00:00.000Z' }]);

  await press('Undo');
  await submit('Undo');
  await see('Undone');
  expect((await server.office.get('/office/api/company')).data.hasSales).toBe(false);
});
