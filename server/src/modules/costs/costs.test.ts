import { ok } from '@test/client';
import { startCompany } from '@test/company';

let company;
beforeAll(async () => {
  company = await startCompany();
});
afterAll(() => company.stop());

const COSTS = '/office/api/costs';
const send = (...costs) => company.till.post('/records/costs', { costs });
const list = (params) => ok(company.office.get(COSTS, { params }));
const cost = { id: 'C-1', branch: 'North', date: '2026-03-05', category: 'food', amount: 10.1 };

test('a resend changes nothing, and a changed one replaces', async () => {
  expect(await ok(send(cost))).toEqual({ added: 1, updated: 0, unchanged: 0 });
  expect(await ok(send(cost, { ...cost, amount: 12, category: ' Payroll' }))).toEqual({
    added: 0,
    updated: 1,
    unchanged: 1,
  });
  expect((await list({ month: '2026-03' })).costs).toMatchObject([
    { recordId: 'C-1', branchName: 'North', date: '2026-03-05', category: 'payroll', amount: 12 },
  ]);
});

test.each([
  { amount: 1.005 },
  { amount: '5' },
  { date: '2026-02-30' },
  { category: 'rent' },
  { brnach: 'North' },
])('a batch with %j is refused whole, naming the record and field', async (fault) => {
  const good = { ...cost, id: 'C-2', date: '2026-04-01' };
  const { status, data } = await send(good, { ...good, id: 'C-3', ...fault });
  expect(status).toBe(400);
  expect(data.message).toContain(`costs[1].${Object.keys(fault)[0]}`);
  expect((await list({ month: '2026-04' })).costs).toEqual([]);
});

test('Head Office enters, corrects and deletes a cost, and the tile follows', async () => {
  const entry = { branchId: null, date: '2027-01-02', category: 'payroll', amount: 500 };
  const payroll = async () => (await company.tile('payroll')).value;
  const { id } = await ok(company.office.post(COSTS, entry));
  expect(await payroll()).toBe(500);
  expect((await company.office.put(`${COSTS}/${id}`, { ...entry, branchId: '999' })).status).toBe(400);
  await ok(company.office.put(`${COSTS}/${id}`, { ...entry, amount: 450.25 }));
  expect(await payroll()).toBe(450.25);
  await ok(company.office.delete(`${COSTS}/${id}`));
  expect(await payroll()).toBeNull();
  expect((await company.office.delete(`${COSTS}/${id}`)).status).toBe(404);
  expect((await company.office.put(`${COSTS}/nonsense`, entry)).status).toBe(404);
});

test('paging gives every cost once, latest date first', async () => {
  const costs = Array.from({ length: 120 }, (_, id) => ({ ...cost, id, date: `2026-06-1${id % 3}` }));
  await ok(send(...costs));
  const seen = [];
  let cursor;
  do {
    const page = await list({ month: '2026-06', cursor });
    seen.push(...page.costs);
    cursor = page.nextCursor;
  } while (cursor);
  expect(new Set(seen.map(({ id }) => id)).size).toBe(120);
  expect(seen.map(({ date }) => date)).toEqual(
    costs
      .map(({ date }) => date)
      .sort()
      .reverse(),
  );
});
