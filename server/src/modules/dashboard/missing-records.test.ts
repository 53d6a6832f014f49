import { BUILT_IN_TILES } from '@owner-dashboard/shared';
import { ok } from '@test/client';
import { startCompany } from '@test/company';
import { recordImportSpans } from '@/modules/sales/feeds';
import { storeSales } from '@/modules/sales/sales.service';
import { parseDay } from '@/time/calendar';

let company;
beforeEach(async () => {
  company = await startCompany({ now: '2027-01-06T13:00:00+03:00' });
});
afterEach(() => company.stop());

const sale = (branch, total, rest = {}) => ({ branch, total, at: '2027-01-06T12:00', ...rest });
const spend = (branch, category, amount, date = '2027-01-05') =>
  ok(
    company.till.post('/records/costs', {
      costs: [{ id: `${branch} ${category} ${date}`, branch, category, amount, date }],
    }),
  );

test('a company with no records has no figure on any tile', async () => {
  for (const id of BUILT_IN_TILES) {
    const { value, headline, detail } = await company.tile(id);
    expect([id, value]).toEqual([id, null]);
    expect(headline).not.toContain('QAR');
    expect(detail.windowLabel).toBeTruthy();
  }
});

test('a company with only sales shows no cost, margin, loyalty or breakdown figure', async () => {
  await company.sell([sale('North', 100)]);
  const needMore = [
    'month_kept',
    'food_cost',
    'payroll',
    'delivery_platforms',
    'loyalty',
    'complaints',
    'payment',
    'order_types',
    'delivery_apps',
    'top_seller',
  ];
  for (const id of needMore) {
    const { value, headline, caption } = await company.tile(id);
    expect([id, value]).toEqual([id, null]);
    expect(headline + caption).not.toMatch(/\d/);
  }
  expect((await company.tile('month_kept')).caption).toBe('Needs food costs and payroll');
  expect((await company.tile('payment')).detail.rows).toMatchObject([{ label: 'Not recorded', value: 100 }]);
  const days = (await company.tile('day_by_day')).detail.rows.map(({ value }) => value);
  expect(days).toEqual([null, null, null, null, null, null, 100]);
});

test('costs of some branches are never held against the takings of all', async () => {
  await company.sell([sale('North', 1000), sale('South', 3000)]);
  await spend('North', 'food', 300);
  await spend('North', 'payroll', 200);
  await spend('South', 'payroll', 600);
  const food = await company.tile('food_cost');
  expect(food).toMatchObject({ value: 30, caption: 'QAR 300.00 · 1 of 2 branches' });
  expect(food.detail.rows[1]).toMatchObject({ label: 'South', value: null });
  const kept = await company.tile('month_kept');
  expect(kept).toMatchObject({ value: null, caption: 'Needs food costs for every branch' });
  expect(kept.detail.notes).toContain('Food cost is not recorded for South.');
  expect((await company.tile('month_kept', 'today', await company.scopeOf('North'))).value).toBe(500);

  await spend('South', 'food', 900, '2027-01-07');
  expect((await company.tile('month_kept')).value).toBeNull();
  await spend('South', 'food', 900, '2027-01-06');
  expect((await company.tile('month_kept')).value).toBe(2000);
});

test('refunds that outweigh sales give no share and no ratio', async () => {
  const paid = (method, amount) => ({ payments: [{ method, amount }], loyalty: amount > 0 });
  await company.sell([sale('North', 50, paid('Card', 50)), sale('North', -80, paid('Cash', -80))]);
  await spend('North', 'food', 300);
  for (const id of ['payment', 'loyalty', 'food_cost', 'brands']) {
    const { headline, caption, value, detail } = await company.tile(id);
    expect(value).toBeNull();
    expect(headline + caption + detail.rows.map((row) => row.caption)).not.toContain('%');
  }
  expect((await company.tile('payment')).detail.rows.map(({ share }) => share)).toEqual([null, null]);
});

test('commission on only some app sales gives no rate and no net', async () => {
  await company.sell([
    sale('North', 100, { deliveryApp: 'Swift', commission: 20 }),
    sale('North', 100, { deliveryApp: 'Swift' }),
  ]);
  const { value, caption, detail } = await company.tile('delivery_platforms');
  expect([value, caption]).toEqual([20, 'Some app sales carry no commission']);
  expect(detail.rows[0].caption).not.toContain('net');
});

const importNorthToSaturday = () =>
  company.context.database.write(async (db) => {
    const imported = { id: '1', branch: 'North', total: 100_000, at: Date.parse('2027-01-02T12:00+03:00') };
    const { rows } = await storeSales(db, [imported], { receivedAt: 0, importId: 1 });
    const span = {
      branchId: rows[0].branch_id,
      from: parseDay('2027-01-01'),
      to: parseDay('2027-01-02'),
      cut: 1439,
    };
    await recordImportSpans(db, 1, [span], true);
  });

test('Needs a look does not vouch for a branch whose files stop before today', async () => {
  await importNorthToSaturday();
  expect(await company.tile('needs_look')).toMatchObject({
    headline: 'Not known yet',
    value: null,
    alert: false,
  });
  await company.sell([sale('South', 100)]);
  expect(await company.tile('needs_look')).toMatchObject({
    headline: 'Nothing unusual',
    caption: 'Not checked: North',
  });
});

test('costs dated past the end of a branch’s files give no ratio, and its later days are not zeros', async () => {
  await importNorthToSaturday();
  await spend('North', 'food', 300, '2027-01-02');
  expect((await company.tile('food_cost')).value).toBe(30);
  await spend('North', 'food', 300, '2027-01-05');
  expect(await company.tile('food_cost')).toMatchObject({
    value: null,
    headline: 'QAR 600.00',
    caption: 'Sales records incomplete',
  });
  const days = (await company.tile('day_by_day')).detail.rows.map(({ value }) => value);
  expect(days).toEqual([null, null, 1000, null, null, null, null]);

  await company.setNow('2027-02-03T13:00:00+03:00');
  for (const id of ['last7', 'month_so_far'])
    expect(await company.tile(id)).toMatchObject({ value: null, headline: 'No sales recorded' });
});
