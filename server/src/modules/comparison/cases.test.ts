import { ok } from '@test/client';
import { startCompany } from '@test/company';
import { recordImportSpans } from '@/modules/sales/feeds';
import { storeSales } from '@/modules/sales/sales.service';
import { parseDay } from '@/time/calendar';
import cases from '../../../test/fixtures/comparison-cases.json';

let company;
afterEach(() => company.stop());

const sale = (branch, at, total, more = {}) => ({ branch, at, total, ...more });

async function trading(sales, now = '2027-01-06T13:00') {
  company = await startCompany({ now: `${now}:00+03:00` });
  await company.sell(sales);
}

/** A sale of `total` at 10:00 on every day of a range. */
function daily(branch, from, to, total = 100) {
  const sales = [];
  for (let day = parseDay(from); day <= parseDay(to); day++) {
    sales.push(sale(branch, `${new Date(day * 86_400_000).toISOString().slice(0, 10)}T10:00`, total));
  }
  return sales;
}

const flagged = async () =>
  (await ok(company.phone.get('/company'))).branches.filter((b) => b.needsLook).map((b) => b.name);
const idOf = async (name) => (await company.scopeOf(name)).split(':')[1];
const inArabic = (period) =>
  ok(company.phone.get('/dashboard', { params: { period }, headers: { 'Accept-Language': 'ar' } }));

test.each(cases)('worked case: $name', async ({ now, period, sales, expect: { needsLook, ...expected } }) => {
  await trading(sales, now);
  const dashboard = await company.dashboard(period);
  expect(dashboard).toMatchObject(expected);
  expect(dashboard.series.at(-1).value).toBe(expected.takings);
  expect(dashboard.compareSeries.at(-1)?.value ?? null).toBe(expected.compareTakings);
  expect(await flagged()).toEqual(needsLook);
  expect((await company.tile('needs_look', period)).detail.rows.map((row) => row.label)).toEqual(needsLook);

  const arabic = await inArabic(period);
  expect(`${arabic.compareLabel} ${arabic.reasonText ?? ''}`).not.toMatch(/[a-z]{2}/);
  expect(arabic.reasonText === null).toBe(expected.comparable);
});

test('the sentence names both sides for every period', async () => {
  await trading([...daily('A', '2026-01-01', '2026-12-31'), ...daily('A', '2027-01-01', '2027-01-06', 80)]);
  const labels = {};
  for (const period of ['today', 'yesterday', 'last7', 'month', 'year'])
    labels[period] = (await company.dashboard(period)).compareLabel;
  expect(labels).toEqual({
    today: '20.0% down on last Wednesday by 13:00',
    yesterday: '20.0% down on the Tuesday before',
    last7: '17.1% down on the previous 7 days, to 13:00',
    month: '20.0% down on 1–6 December, to 13:00',
    year: '20.0% down on 1–6 January 2026, to 13:00',
  });
  expect((await company.dashboard('last7')).windows).toEqual({
    current: { from: '2026-12-31T00:00', to: '2027-01-06T13:00', label: '31 December – 6 January, to 13:00' },
    earlier: { from: '2026-12-24T00:00', to: '2026-12-30T13:00', label: '24–30 December, to 13:00' },
  });
  expect((await inArabic('today')).compareLabel).toBe('انخفاض 20.0% عن يوم الأربعاء الماضي حتى 13:00');
});

test('a new branch is named, and the takings page adds like for like', async () => {
  await trading([
    ...daily('West Bay', '2026-11-01', '2026-12-31'),
    ...daily('West Bay', '2027-01-01', '2027-01-06', 130),
    ...daily('The Pearl', '2026-11-01', '2027-01-06'),
    ...daily('Lusail', '2026-12-21', '2027-01-06'),
  ]);
  expect((await company.dashboard('today')).changePercent).toBe(10);
  const page = await company.tile('takings', 'month');
  expect(page.detail.comparison).toMatchObject({
    compareLabel: 'No fair comparison',
    reasonText: 'Lusail was not trading then: its first sale was on Monday 21 December.',
  });
  expect(page.likeForLike).toMatchObject({
    branches: 2,
    takings: 1380,
    compareTakings: 1200,
    changePercent: 15,
  });
  expect(page.detail.rows.map((row) => [row.label, row.value, row.comparison.changeLabel])).toEqual([
    ['West Bay', 780, '30.0% up'],
    ['The Pearl', 600, 'Level'],
    ['Lusail', 600, 'No fair comparison'],
  ]);
  expect(page.detail.sections[0].rows).toMatchObject([{ label: 'West Bay', display: '+QAR 180.00' }]);

  const year = await company.tile('takings', 'year');
  expect(year.detail.comparison.reasonText).toBe(
    'Your records start on 1 November 2026, too late to compare.',
  );
  expect(year.likeForLike).toBeNull();
});

test('special days stop a weekly comparison only where they fall unevenly', async () => {
  await trading(daily('A', '2027-01-01', '2027-03-20'), '2027-02-10T13:00');
  await ok(
    company.office.post('/office/api/special-days', {
      name: 'Ramadan',
      nameAr: 'رمضان',
      from: '2027-02-08',
      to: '2027-03-09',
    }),
  );
  const reasons = () =>
    Promise.all(
      ['today', 'yesterday', 'last7', 'month'].map(async (p) => (await company.dashboard(p)).reason),
    );
  expect(await reasons()).toEqual(['special_days', 'special_days', 'special_days', null]);
  expect((await company.dashboard()).reasonText).toBe(
    'Ramadan (8 February – 9 March) does not fall on the same days in both weeks.',
  );
  expect((await inArabic('today')).reasonText).toContain('رمضان');
  expect((await company.tile('takings', 'month')).detail.notes).toEqual([
    'Ramadan (8 February – 9 March) falls in these dates.',
  ]);

  await company.setNow('2027-02-15T13:00:00+03:00');
  expect(await reasons()).toEqual([null, 'special_days', 'special_days', null]);
  await company.setNow('2027-02-21T13:00:00+03:00');
  expect(await reasons()).toEqual([null, null, null, null]);
  await company.setNow('2027-03-10T13:00:00+03:00');
  expect(await reasons()).toEqual(['special_days', null, 'special_days', null]);
});

test('a silent branch is news until Head Office marks it closed', async () => {
  await trading([...daily('A', '2026-11-01', '2027-01-06'), ...daily('B', '2026-11-01', '2027-01-05')]);
  expect(await company.dashboard()).toMatchObject({ changePercent: -50 });
  const look = await company.tile('needs_look');
  expect(look).toMatchObject({ headline: 'B', alert: true });
  expect(look.detail.rows[0].caption).toBe(
    'QAR 100.00 by now last Wednesday\nLast sale Tue 10:00 · arrived Wed 13:00',
  );
  expect((await company.tile('branches_selling')).headline).toBe('1 of 2');

  await ok(company.office.patch(`/office/api/branches/${await idOf('B')}`, { closedFrom: '2027-01-06' }));
  expect(await company.dashboard()).toMatchObject({
    reason: 'branch_not_trading',
    reasonText: 'B closed on Wednesday 6 January.',
  });
  expect(await company.dashboard('yesterday')).toMatchObject({ changePercent: 0 });
  expect(await company.tile('needs_look')).toMatchObject({ headline: 'Nothing unusual', alert: false });
  expect((await company.tile('branches_selling')).headline).toBe('1 of 1');

  await company.sell(daily('A', '2027-01-07', '2027-01-13'));
  await company.setNow('2027-01-13T13:00:00+03:00');
  expect(await company.dashboard()).toMatchObject({ comparable: true, changePercent: 0 });
});

describe('a branch fed by files', () => {
  let imports = 0;
  /** Stores a day-by-day export as the importer would. */
  function imported(from, to, { cut = 1439, finished = true } = {}) {
    const importId = ++imports;
    const sales = daily('Filed', from, to).map((s) => ({
      ...s,
      id: '1',
      at: Date.parse(`${s.at}+03:00`),
      total: 10_000,
    }));
    return company.context.database.write(async (db) => {
      const { rows } = await storeSales(db, sales, { receivedAt: 0, importId });
      await recordImportSpans(
        db,
        importId,
        [{ branchId: rows[0].branch_id, from: parseDay(from), to: parseDay(to), cut }],
        finished,
      );
    });
  }

  test('is not a drop in sales when its files end', async () => {
    await trading(daily('Live', '2026-12-01', '2027-01-06'));
    await imported('2026-12-01', '2027-01-05', { cut: 16 * 60 });
    expect(await company.dashboard()).toMatchObject({
      reason: 'records_incomplete',
      changePercent: null,
      receivedLabel: 'Sales received up to Tue 16:00',
      reasonText: 'Sales from Filed have been received only up to Tue 16:00.',
    });
    expect((await company.dashboard('yesterday')).reason).toBe('records_incomplete');
    expect((await company.tile('takings')).likeForLike).toMatchObject({ branches: 1, changePercent: 0 });
    expect(await flagged()).toEqual([]);
    expect(await company.tile('branches_selling', 'today', await company.scopeOf('Filed'))).toMatchObject({
      value: null,
    });

    await imported('2027-01-05', '2027-01-05');
    expect(await company.dashboard('yesterday')).toMatchObject({ changePercent: 0, receivedLabel: null });
    await company.sell([sale('Filed', '2027-01-06T09:00', 100)]);
    expect(await company.dashboard()).toMatchObject({ changePercent: 0, receivedLabel: null });
  });

  test('gives no percentage over an unfinished import or a gap between files', async () => {
    await trading([]);
    await imported('2026-12-01', '2027-01-01');
    await imported('2027-01-04', '2027-01-06');
    expect(await company.dashboard('month')).toMatchObject({
      reason: 'records_incomplete',
      reasonText: 'Sales from Filed are missing for 2–3 January.',
    });
    expect((await company.dashboard('today')).changePercent).toBe(0);
    await imported('2027-01-02', '2027-01-03');
    expect((await company.dashboard('month')).changePercent).toBe(0);

    await imported('2026-12-29', '2026-12-30', { finished: false });
    expect((await company.dashboard('today')).reasonText).toBe(
      'An import of sales from Filed for 29–30 December has not finished.',
    );
    expect((await company.dashboard('month')).changePercent).toBe(0);
  });

  test('may have no file for its weekly closing day', async () => {
    await trading([]);
    await imported('2026-12-22', '2026-12-27');
    await imported('2026-12-29', '2027-01-03');
    await imported('2027-01-05', '2027-01-06');
    expect((await company.dashboard('last7')).changePercent).toBe(0);
  });
});

test('a branch moved to another brand takes its history with it, and its till keeps working', async () => {
  const inBrand = (brand, sales) => sales.map((s) => ({ ...s, brand }));
  await trading([
    ...inBrand('Grill', daily('A', '2026-12-01', '2027-01-06')),
    ...inBrand('Grill', daily('B', '2026-12-01', '2027-01-06', 10)),
    ...inBrand('Tea', daily('C', '2026-12-01', '2027-01-06', 1)),
  ]);
  await ok(
    company.office.patch(`/office/api/branches/${await idOf('B')}`, {
      name: 'Bay',
      brandId: await idOf('Tea'),
    }),
  );
  await company.sell([sale(' b ', '2027-01-06T11:00', 11, { brand: 'GRILL' })]);
  expect(await company.dashboard('today', await company.scopeOf('Tea'))).toMatchObject({
    takings: 22,
    compareTakings: 11,
  });
  expect(await company.dashboard('today', await company.scopeOf('Grill'))).toMatchObject({
    takings: 100,
    compareTakings: 100,
  });
  expect((await company.phone.get('/dashboard?scope=branch:99')).status).toBe(404);
});
