import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { OFFICE_LOGIN, ok, OWNER } from '@test/client';
import { useBrowser } from './support/browser';
import { openOffice, signIn } from './support/office';
import { serveCompany } from './support/server';

const newPage = useBrowser();
let company;
beforeAll(async () => (company = await serveCompany()));
afterAll(() => company.remove());

const open = (pageName) => openOffice(newPage, company, pageName);

test('the time zone changes until there are sales, and times on the page follow it', async () => {
  const { page, press, fill, submit, see, go, row } = await open('Company');
  await press('Change time zone');
  await submit('Save', { 'Time zone': 'Asia/Dubai' });
  await see('Asia/Dubai');
  await go('Security log');
  expect(await row('Company set up').innerText()).toContain('6 Jan 2027, 14:00');

  await go('Company');
  await press('Change time zone');
  await fill({ 'Time zone': 'Europe/London' });
  await company.sell([{ branch: 'West Bay', at: '2027-01-05T09:05', total: 100 }]);
  await press('Save');
  await see('The time zone cannot change once there are sales, since');
  await press('Cancel');
  await press('Discard');
  await see('Asia/Dubai (fixed');
  expect(await page.getByRole('button', { name: 'Change time zone' }).count()).toBe(0);
});

test('a logo is removed from the page and from phones', async () => {
  const { page, press, submit, chooseFile, picture } = await open('Company');
  await chooseFile('logo.png', readFileSync(join(__dirname, '../mobile/assets/icon.png')));
  await press('Remove');
  await submit('Remove');
  expect(await page.locator('img').count()).toBe(0);
  expect((await ok(company.phone.get('/company'))).logo).toBeNull();
  await picture('company-no-logo');
});

test('a closed branch is reopened', async () => {
  await company.sell([{ branch: 'Lusail', at: '2027-01-06T09:05', total: 40 }]);
  const { press, submit, row } = await open('Brands and branches');
  await press('Mark closed', row('Lusail'));
  await submit('Mark closed');
  await press('Reopen', row('Lusail'));
  await submit('Reopen');
  await row('Lusail').getByText('Open', { exact: true }).waitFor();
  const { branches } = await ok(company.office.get('/office/api/branches'));
  expect(branches.find(({ name }) => name === 'Lusail').closedFrom).toBeNull();
});

test('an owner who is activated again pairs a new phone, and the old one stays signed out', async () => {
  const { press, field, submit, see } = await open('Owners');
  await press('Deactivate');
  await submit('Deactivate');
  await press('Activate');
  await submit('Activate');
  await see('Active · 0 phones');
  expect((await company.phone.get('/company')).data.error).toBe('revoked');

  await press('Pair a phone');
  const code = await field('Pairing code').inputValue();
  const { companyKey } = await ok(company.as().post('/pair/confirm', { code, deviceName: 'New phone' }));
  const phone = company.as({ 'X-Company-Key': companyKey });
  expect((await ok(phone.post('/auth/pin', { pin: OWNER.pin }))).ownerName).toBe(OWNER.name);
});

// Last, since it ends the session that the other tests read through.
test('a new password keeps this browser signed in, signs the others out, and works', async () => {
  const office = await open('Company');
  const { press, fill, submit, see, go, row, picture } = office;
  const password = 'another long password';
  await press('Change password');
  await fill({ 'Current password': 'not it', 'New password': password, 'Repeat the password': 'a slip' });
  await press('Save');
  await see('The two passwords differ.');
  await fill({ 'Repeat the password': password });
  await press('Save');
  await see('The current password is wrong.');
  await picture('password-refused');
  await submit('Save', { 'Current password': OFFICE_LOGIN.password });
  await submit('Done');
  expect((await company.office.get('/office/api/session')).status).toBe(401);
  await go('Security log');
  await row('Head Office password changed').waitFor();

  await press('Sign out');
  await see('Sign in to run');
  await signIn(office, password);
  await row('Head Office password changed').waitFor();
});
