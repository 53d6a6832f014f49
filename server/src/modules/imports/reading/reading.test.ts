import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startCompany } from '@test/company';
import { withCheckedFile } from '../check';
import { storeFile } from '../store';

let company;
beforeAll(async () => (company = await startCompany()));
afterAll(() => company.stop());

function withRows(rows, options, work) {
  const path = join(company.context.dataDir, 'export');
  writeFileSync(path, ['Receipt;Date;Total', ...rows].join('\n'));
  return withCheckedFile(company.context, path, { branch: 'Checked', ...options }, work);
}
const check = (rows, options) => withRows(rows, options, (file) => file.summary);
const load = (rows, options) =>
  withRows(rows, options, (file) => storeFile(company.context, file, 'export').then(() => file.summary));

test.each([
  [
    'month-first dates',
    ['1;03/04/2026 10:00;5', '2;03/14/2026 10:00;5'],
    { added: 2, firstDay: '2026-03-04' },
  ],
  ['decimal commas', ['1;2026-03-04 10:00;1,250', '2;2026-03-04 10:00;2,5'], { added: 2, takings: 3.75 }],
  [
    'that an unlabelled total adds up',
    [';2026-03-04 10:00;1,250', ';2026-03-04 11:00;2', ';;3,250', ';2026-03-05 10:00;2,5'],
    { added: 3, skipped: 1, takings: 5.75 },
  ],
  [
    'ruined ids',
    ['7;2026-03-04 10:00;5', '7;2026-03-04 11:00;5', '5E+17;2026-03-04 12:00;5'],
    { added: 3, notes: expect.arrayContaining([expect.stringContaining('line 4')]) },
  ],
])('the last row can show %s', async (_, rows, summary) => {
  expect(await check(rows)).toMatchObject(summary);
});

test.each(['-;;QAR', 'رقم الإيصال;التاريخ;الإجمالي بالريال'])(
  '%s under the header is no sale',
  async (row) => {
    expect(await check([row, '1;2026-03-04 10:00;5'])).toMatchObject({ added: 1, skipped: 1 });
  },
);

test.each([
  ['42.0', '42', /"42".*stored as "42.0"/],
  ['42', '42.00', /"42.00".*stored as "42"/],
  ['0042', '42.0', /another layout/],
])('a sale stored as %s is not doubled when a spreadsheet makes it %s', async (id, rewritten, message) => {
  const loadAs = (receipt) => load([`${receipt};2026-03-04 10:00;5`], { branch: `Saved from ${id}` });
  await loadAs(id);
  await expect(loadAs(rewritten)).rejects.toThrow(message);
  expect(await loadAs(id)).toMatchObject({ added: 0, unchanged: 1 });
});

// Stored imports hold their layout as this text, and a file that no longer gives it would be refused.
test.each([
  ['42', false],
  ['42.0', false],
  ['0042', true],
])('a file with the id %s keeps its layout', async (id, padded) => {
  expect(await withRows([`${id};2026-03-04 10:00;5`], {}, (file) => file.layout)).toBe(
    `[${padded},[["id","receipt"],["date","date"]]]`,
  );
});

test('replacing clears every day that the file has, and no other', async () => {
  const rows = (days, id) =>
    Array.from({ length: 500 * days }, (_, n) => `${id}${n};2026-04-0${1 + (n % days)} 10:00;1`);
  await load(rows(3, '0'), { branch: 'Replaced' });
  expect(await load(rows(2, '1'), { branch: 'Replaced', replace: true })).toMatchObject({
    added: 1000,
    removed: 1000,
  });
  const sales = await company.context.database.read((db) =>
    db.selectFrom('sales').select('key').where('total', '=', 100).execute(),
  );
  const ids = sales.map(({ key }) => JSON.parse(key)[2]);
  expect(['0', '1'].map((first) => ids.filter((id) => id[0] === first).length)).toEqual([500, 1000]);
});
