import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startCompany } from '@test/company';
import { Workbook } from 'exceljs';
import fc from 'fast-check';
import { withCheckedFile } from './check';
import { storeFile } from './store';
import { undoImport } from './undo';

let company;
beforeAll(async () => (company = await startCompany()));
afterAll(() => company.stop());
afterEach(undoAll);

const sample = (name) => join(__dirname, '../../../test/till-exports', `${name}.csv`);
const rowsOf = (table) => company.context.database.read((db) => db.selectFrom(table).selectAll().execute());
const standing = async () => (await rowsOf('imports')).filter(({ state }) => state !== 'undone');
const takings = async () =>
  (await rowsOf('sales')).reduce((sum, sale) => sum + (sale.voided ? 0 : sale.total), 0) / 100;
const undo = (id) => undoImport(company.context, id);
async function undoAll() {
  for (const { id } of await standing()) await undo(id);
}
function fileOf(content) {
  const path = join(company.context.dataDir, 'export');
  writeFileSync(path, content);
  return path;
}
const check = (path, options = {}) => withCheckedFile(company.context, path, options, (file) => file.summary);
const load = (path, options = {}) =>
  withCheckedFile(company.context, path, options, async (file) => {
    let id;
    await storeFile(company.context, file, 'export', { onStart: (run) => (id = Number(run.id)) });
    return { ...file.summary, id };
  });
const SALES = 'Receipt,Branch,Date,Total\n';
const ITEMS = 'Order,Branch,Date,Item,Net sales\n';

test.each([
  ['item-lines-with-refund', {}, 3, 1110],
  ['ids-ruined-by-a-spreadsheet', { branch: 'Lusail' }, 3, 128.75],
  ['twelve-hour-clock', {}, 3, 182],
  ['total-row-monday', {}, 2, 1083.5],
  ['decimal-comma-no-total', { branch: 'Lusail' }, 2, 29],
  ['arabic-headers', {}, 2, 1245.5],
  ['no-ids-twin-sales', { branch: 'Lusail' }, 3, 48],
  ['day-or-month', { dateOrder: 'dmy' }, 2, 50],
])('%s is read rightly, and importing it again changes nothing', async (name, options, sales, total) => {
  expect(await load(sample(name), options)).toMatchObject({ added: sales, takings: total });
  expect(await load(sample(name), options)).toMatchObject({ added: 0, updated: 0, unchanged: sales });
  expect(await takings()).toBe(total);
});

test('overlapping downloads share a sale, which outlives the first undo', async () => {
  const first = await load(sample('total-row-monday'));
  expect(await load(sample('total-row-overlaps-monday'))).toMatchObject({ added: 1, unchanged: 1 });
  expect(await takings()).toBe(1135.5);
  await undo(first.id);
  expect(await takings()).toBe(1097);
  await undoAll();
  for (const table of ['sales', 'branches', 'brands', 'import_journal'])
    expect(await rowsOf(table)).toEqual([]);
});

test.each([
  [`${SALES}1,A,2026-12-14 10:00,20\n2,A,2026-12-14 11:00,thirty`, /line 3, "thirty" in the column "Total"/],
  [`${SALES}1,A,03/04/2026 10:00,20`, /day or the month/],
  [`${SALES}1,A,2026-12-14 10:00,"1,250"`, /decimals or thousands/],
  [`${SALES}1,A,2026-12-14 10:00,1,250.00`, /more values than there are headers/],
  [`${SALES}1,A,2026-12-14,20`, /no time of day/],
  [`${SALES}1,A,2026-12-14 10:00,20\n2,A,,20`, /line 3.*not a date/],
  [`${SALES}1,A,2026-12-14 10:00,20\n1,A,2026-12-14 10:00,20`, /Lines 2 and 3/],
  [`${SALES}1,"A,2026-12-14 10:00,20`, /quotation mark/],
  [`${ITEMS}1,A,2026-12-14 10:00,Tea,20\n1,A,2026-12-14 10:00,Cake,20`, /whole receipt/],
  [Buffer.from(`${SALES}1,Café,2026-12-14 10:00,20`, 'latin1'), /not UTF-8/],
  ['PK\x03\x04 cut short', /not a whole xlsx/],
  [`${ITEMS}1,A,2026-12-14 10:00,Tea,20\n`.repeat(2), /Line 4 repeats line 2/],
  [`${SALES}#REF!,A,#REF!,#REF!\n2,A,2026-12-14 11:00,30`, /line 2.*not a date/],
  [`${SALES}1,A,2026-12-14 10:00,20\n-,A,,-`, /line 3.*not a date/],
  [SALES, /no sales/],
  ['', /no row of column headers/],
])('a doubtful file is refused and stores nothing: %#', async (content, message) => {
  await expect(load(fileOf(content))).rejects.toThrow(message);
  expect([await rowsOf('branches'), await standing()]).toEqual([[], []]);
});

test('a file past 200 MB is refused unread', async () => {
  const path = fileOf(SALES);
  truncateSync(path, 200 * 1024 * 1024 + 1);
  await expect(load(path)).rejects.toThrow(/200 MB/);
});

test("a receipt's rows may be far apart, and a preview stores nothing", async () => {
  const rows = [5, 7].flatMap((amount) =>
    Array.from({ length: 900 }, (_, id) => `${id},A,2026-12-14 10:00,Item ${amount},${amount}`),
  );
  expect(await check(fileOf(ITEMS + rows.join('\n')))).toMatchObject({
    added: 900,
    takings: 10_800,
    newBranches: ['A'],
  });
  expect(await rowsOf('branches')).toEqual([]);
});

test('Unicode text and a workbook hold the same sales as the CSV', async () => {
  const text = `${SALES}1,سوق,2026-12-04 13:05,1.25\n`;
  await load(fileOf(text));
  const workbook = new Workbook();
  workbook.addWorksheet('Notes').addRow(['Read me']);
  workbook
    .addWorksheet('Sales')
    .addRows([['Report'], [], SALES.trim().split(','), [1, 'سوق', new Date('2026-12-04T13:05Z'), 1.25]]);
  for (const content of [
    Buffer.from(`\uFEFF${text.replaceAll(',', '\t')}`, 'utf16le'),
    await workbook.xlsx.writeBuffer(),
  ])
    expect(await check(fileOf(content))).toMatchObject({ added: 0, unchanged: 1 });
});

test('a small workbook that unpacks huge is refused', async () => {
  const workbook = new Workbook();
  workbook.addWorksheet('Sales').addRow(['a'.repeat(20_000_000)]);
  await expect(check(fileOf(await workbook.xlsx.writeBuffer()))).rejects.toThrow(/unpacks to more/);
});

test('undoing any import leaves what the others alone would have stored', async () => {
  const file = fc.record({
    itemised: fc.boolean(),
    sales: fc.uniqueArray(fc.tuple(fc.nat(2), fc.integer({ min: 1, max: 9 })), {
      selector: ([id]) => id,
      minLength: 1,
    }),
  });
  const property = fc.asyncProperty(
    fc.array(fc.tuple(file, fc.nat()), { minLength: 2, maxLength: 4 }),
    async (drawn) => {
      await undoAll();
      let files = [];
      for (const [{ itemised, sales }, turn] of drawn) {
        const rows = sales.map(([id, total]) => `${id},A,2026-12-14 10:00,${itemised ? 'Tea,' : ''}${total}`);
        const { id } = await load(fileOf((itemised ? ITEMS : SALES) + rows.join('\n')), { replace: true });
        files.push({ id, itemised, sales, turn });
      }
      for (const { id } of [...files].sort((a, b) => a.turn - b.turn)) {
        await undo(id);
        files = files.filter((each) => each.id !== id);
        const stored = await rowsOf('sales');
        const layouts = stored.map((sale) => files.find((each) => each.id === sale.import_id).itemised);
        expect(layouts.filter((itemised) => itemised !== files.at(-1).itemised)).toEqual([]);
        const totals = stored.map((sale) => [Number(JSON.parse(sale.key)[2]), sale.total / 100]);
        expect(totals).toEqual(expect.arrayContaining(files.at(-1)?.sales ?? []));
      }
      expect(await rowsOf('sales')).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 40 });
});

test('live sales are replaced only when asked, and come back after undos in the order of import', async () => {
  await company.sell([1, 2].map((id) => ({ id, branch: 'Live', at: '2026-12-14T10:00', total: 10 })));
  const path = fileOf(`${SALES}1,Live,2026-12-14 10:00,7`);
  await expect(load(path)).rejects.toThrow(/live feed/);
  const first = await load(path, { replace: true });
  const second = await load(path);
  expect([first.removed, await takings()]).toEqual([2, 7]);
  await undo(first.id);
  expect(await takings()).toBe(7);
  await undo(second.id);
  expect(await takings()).toBe(20);
});
