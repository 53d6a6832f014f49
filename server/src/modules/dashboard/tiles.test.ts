import { BUILT_IN_TILES, PERIODS } from '@owner-dashboard/shared';
import fc from 'fast-check';
import { ok } from '@test/client';
import { startCompany } from '@test/company';

// Every expected figure is a plain sum over the records as they were sent, cut by comparing their text.
const NOW = '2027-01-20T15:30';
const FROM = {
  today: '2027-01-20',
  yesterday: '2027-01-19',
  last7: '2027-01-14',
  month: '2027-01-01',
  year: '2027-01-01',
};
const BRANDS = { North: 'Tea', South: 'Tea', Pier: 'Grill' };
const SCOPES = { all: ['North', 'South', 'Pier'], Tea: ['North', 'South'], Pier: ['Pier'] };

const some = (...choices) => fc.constantFrom(...choices);
const wallClock = (minutes) =>
  new Date(Date.parse('2026-11-10T00:00Z') + minutes * 60_000).toISOString().slice(0, 16);
/** Spreads `count` records evenly from 10 November to past the end of today. */
const spread = (index, count) => wallClock(Math.floor((index * 73 * 1440) / count));
const branchName = some(...SCOPES.all);

const sales = fc
  .sample(
    fc.record({
      branch: branchName,
      cents: fc.noBias(fc.integer({ min: 500, max: 20_000 })),
      kind: some('refund', 'void', ...Array(30).fill('sale')),
      method: some('Card', 'Card', 'Card', 'Cash', undefined),
      orderType: some('Dine-in', 'Dine-in', 'Dine-in', 'Takeaway', undefined),
      deliveryApp: some('Swift', 'Dash', undefined, undefined),
      loyalty: some(true, false, undefined),
      item: some('Chai', 'Cake', 'Kebab', undefined),
      quantity: some(1, 2, 3),
    }),
    { seed: 5, numRuns: 6000, unbiased: true },
  )
  .map((sale, index) => {
    const sign = sale.kind === 'refund' ? -1 : 1;
    const cents = sale.cents * sign;
    return {
      ...sale,
      at: spread(index, 6000),
      cents,
      fee: Math.round(cents / 5),
      quantity: sale.quantity * sign,
    };
  });

const costs = [...SCOPES.all, undefined].flatMap((branch, place) =>
  ['food', 'payroll', 'other'].flatMap((category, kind) =>
    ['2026-12-31', '2027-01-01', '2027-01-20', '2027-01-21'].map((date, turn) => ({
      branch,
      category,
      date,
      cents: 100_003 * (place + 1) + 20_011 * kind + 307 * turn,
    })),
  ),
);

const reviews = fc
  .sample(fc.record({ branch: some(...SCOPES.all, undefined), stars: some(1, 2, 3, 5) }), {
    seed: 6,
    numRuns: 1000,
    unbiased: true,
  })
  .map((review, index) => ({ ...review, at: spread(index, 1000), text: `Review ${index}` }));

const sum = (records, field = 'cents') => records.reduce((total, record) => total + record[field], 0);
const riyals = (records, field = undefined) => sum(records, field) / 100;
const percent = (part, whole) => Math.round((part / whole) * 1000) / 10;
const valuesOf = (rows) => Object.fromEntries(rows.map(({ label, value }) => [label, value]));
const largest = (groups) => Object.entries(groups).sort((a, b) => b[1] - a[1])[0];
function split(records, keyOf, total = riyals) {
  const keys = [...new Set(records.map(keyOf))];
  return Object.fromEntries(
    keys.map((key) => [key, total(records.filter((record) => keyOf(record) === key))]),
  );
}

let company;
let cardId;

beforeAll(async () => {
  company = await startCompany({ now: `${NOW}:20+03:00` });
  await company.sell(
    sales.map(
      ({ branch, at, cents, kind, method, orderType, deliveryApp, fee, loyalty, item, quantity }) => ({
        branch,
        brand: BRANDS[branch],
        at,
        total: cents / 100,
        voided: kind === 'void',
        payments: method && [{ method, amount: cents / 100 }],
        orderType,
        deliveryApp,
        commission: deliveryApp && fee / 100,
        loyalty,
        lines: item && [{ item, quantity, amount: cents / 100 }],
      }),
    ),
  );
  await ok(
    company.till.post('/records/costs', {
      costs: costs.map(({ cents, ...cost }, id) => ({ id, ...cost, amount: cents / 100 })),
    }),
  );
  const items = reviews.map(({ branch, at, stars, text }, id) => ({
    id,
    kind: 'review',
    title: 'Review',
    branch,
    createdAt: at,
    review: { stars, text },
  }));
  await ok(company.till.post('/records/inbox', { items }));
  await ok(company.office.put('/office/api/tiles', { tiles: BUILT_IN_TILES }));
  const card = { title: 'Tea time', source: 'item', names: ['chai', 'Cake'] };
  cardId = (await ok(company.office.post('/office/api/custom-cards', card))).id;
});
afterAll(() => company.stop());

describe.each(Object.keys(SCOPES))('in the scope %s', (name) => {
  const inScope = ({ branch }) => name === 'all' || SCOPES[name].includes(branch);
  const within = (records, from, to = NOW) =>
    records.filter(
      (record) => inScope(record) && record.kind !== 'void' && from <= record.at && record.at <= to,
    );
  const during = (records, period) =>
    within(records, FROM[period], period === 'yesterday' ? '2027-01-19T23:59' : NOW);
  let scope;
  beforeAll(async () => {
    scope = name === 'all' ? 'all' : await company.scopeOf(name);
  });

  describe.each(PERIODS)('for %s', (period) => {
    const sold = during(sales, period);
    const tile = (id) => company.tile(id, period, scope);

    test('brands and the busiest hour', async () => {
      const brands = split(sold, ({ branch }) => BRANDS[branch]);
      const page = await tile('brands');
      expect([page.headline, page.value]).toEqual(largest(brands));
      expect(valuesOf(page.detail.rows)).toEqual(brands);

      const hours = split(sold, ({ at }) => `${at.slice(11, 13)}:00`);
      const busiest = await tile('busiest_hour');
      expect([busiest.headline.slice(0, 5), busiest.value]).toEqual(largest(hours));
      for (const { t, value } of busiest.detail.series) expect(value).toBe(hours[t] ?? 0);
    });

    test.each([
      ['payment', 'method'],
      ['order_types', 'orderType'],
      ['delivery_apps', 'deliveryApp'],
    ])('%s adds up to the takings', async (id, field) => {
      const { value, detail } = await tile(id);
      expect(valuesOf(detail.rows)).toEqual(split(sold, (sale) => sale[field] ?? 'Not recorded'));
      expect(detail.comparison.takings).toBe(riyals(sold));
      const recorded = sold.filter((sale) => sale[field]);
      const [, leader] = largest(split(recorded, (sale) => sale[field], sum));
      expect(value).toBe(id === 'delivery_apps' ? riyals(recorded) : percent(leader, sum(sold)));
    });

    test('top seller, loyalty and a custom card', async () => {
      const units = split(
        sold.filter(({ item }) => item),
        ({ item }) => item,
        (lines) => sum(lines, 'quantity'),
      );
      const top = await tile('top_seller');
      expect(top.value).toBe(largest(units)[1]);
      expect(valuesOf(top.detail.rows)).toEqual(units);

      const holders = sold.filter(({ loyalty }) => loyalty);
      const loyalty = await tile('loyalty');
      expect(loyalty.value).toBe(percent(sum(holders), sum(sold)));
      expect(valuesOf(loyalty.detail.rows)).toEqual(split(holders, ({ branch }) => branch));
      expect(Math.round(sum(loyalty.detail.sections[0].rows, 'value') * 100)).toBe(sum(sold));

      const chosen = sold.filter(({ item }) => item === 'Chai' || item === 'Cake');
      expect(await tile(cardId)).toMatchObject({ type: 'custom', title: 'Tea time', value: riyals(chosen) });
    });

    test('complaints', async () => {
      const all = during(reviews, period);
      const unhappy = all.filter(({ stars }) => stars <= 2);
      const { value, detail } = await tile('complaints');
      expect(value).toBe(all.length > 0 ? unhappy.length : null);
      expect(detail.rows.map(({ text }) => text)).toEqual(unhappy.map(({ text }) => text).reverse());
    });

    test('the grid says what each page says', async () => {
      const { tiles } = await company.dashboard(period, scope);
      expect(tiles.map(({ id }) => id)).toEqual([...BUILT_IN_TILES, cardId]);
      for (const { detail, ...inGrid } of tiles) {
        expect(detail).toBeNull();
        expect(await tile(inGrid.id)).toMatchObject(inGrid);
      }
    });
  });

  // Yesterday is asked for, to show that these keep their own window.
  const tile = (id) => company.tile(id, 'yesterday', scope);
  const [week, month] = [during(sales, 'last7'), during(sales, 'month')];

  test('today’s branches', async () => {
    expect((await tile('branches_selling')).value).toBe(SCOPES[name].length);
    expect((await tile('needs_look')).value).toBe(0);
  });

  test('the week and the months', async () => {
    const last7 = await tile('last7');
    expect(last7.value).toBe(riyals(week));
    expect(valuesOf(last7.detail.rows)).toEqual(split(week, ({ branch }) => branch));
    const before = sum(within(sales, '2027-01-07', '2027-01-13T15:30'));
    expect((await tile('vs_previous7')).value).toBe(percent(sum(week) - before, before));
    expect((await tile('month_so_far')).value).toBe(riyals(month));

    for (const [id, groups] of [
      ['day_by_day', split(week, ({ at }) => at.slice(0, 10))],
      ['month_by_month', split(within(sales, '2026'), ({ at }) => at.slice(0, 7))],
    ]) {
      const { value, detail } = await tile(id);
      expect(value).toBe(largest(groups)[1]);
      expect(Object.fromEntries(detail.series.map(({ t, value }) => [t, value]))).toEqual(groups);
      expect(detail.rows.at(-1).label).toMatch(/so far$/);
    }
    const { rows } = (await tile('month_by_month')).detail;
    expect(rows.slice(0, 9).map(({ value }) => value)).toEqual(Array(9).fill(null));
    expect(rows[9].label).toBe('November 2026, from 10 November');
  });

  test('the cost tiles, this month and last', async () => {
    const dated = (from, to) => costs.filter((cost) => inScope(cost) && from <= cost.date && cost.date <= to);
    const [spent, spentBefore] = [dated('2027-01-01', '2027-01-20'), dated('2026-12-01', '2026-12-31')];
    const of = (category, list = spent) => list.filter((cost) => cost.category === category);
    const viaApps = (list) => list.filter(({ deliveryApp }) => deliveryApp);
    const december = within(sales, '2026-12-01', '2026-12-31T23:59');
    const fees = (list) =>
      split(
        viaApps(list),
        ({ deliveryApp }) => deliveryApp,
        (each) => riyals(each, 'fee'),
      );

    const food = await tile('food_cost');
    expect(food.value).toBe(percent(sum(of('food')), sum(month)));
    expect(valuesOf(food.detail.rows)).toEqual(split(of('food'), ({ branch }) => branch ?? 'Whole company'));
    expect(food.detail.sections[0].rows[0].value).toBe(riyals(of('food', spentBefore)));
    expect(food.detail.notes.join()).toContain('dated later this month');

    const payroll = await tile('payroll');
    expect(payroll.value).toBe(riyals(of('payroll')));
    expect(payroll.caption).toBe(`${percent(sum(of('payroll')), sum(month)).toFixed(1)}% of takings`);

    const platforms = await tile('delivery_platforms');
    expect(platforms.value).toBe(riyals(viaApps(month), 'fee'));
    expect(valuesOf(platforms.detail.rows)).toEqual(fees(month));
    expect(valuesOf(platforms.detail.sections[0].rows)).toEqual(fees(december));

    const left = (sold, paid) => (sum(sold) - sum(paid) - sum(viaApps(sold), 'fee')) / 100;
    const kept = await tile('month_kept');
    expect(kept.value).toBe(left(month, spent));
    expect(sum(kept.detail.rows, 'value')).toBeCloseTo(kept.value, 2);
    expect(kept.detail.sections[0].rows.at(-1).value).toBe(left(december, spentBefore));
  });
});

test('every page is in Arabic, with Arabic digits, apart from the company’s own words', async () => {
  const ownWords = /North|South|Pier|Tea|Grill|Card|Cash|Dine-in|Takeaway|Swift|Dash|Chai|Cake|Kebab|Review/g;
  for (const id of BUILT_IN_TILES) {
    const headers = { 'Accept-Language': 'ar-u-nu-arab' };
    const { title, headline, caption, detail } = await ok(
      company.phone.get(`/tiles/${id}?period=last7`, { headers }),
    );
    const rows = [...detail.rows, ...(detail.sections ?? []).flatMap((section) => section.rows)];
    const words = [
      title,
      headline,
      caption,
      detail.windowLabel,
      detail.rowsTitle,
      detail.notes,
      rows.map((row) => [row.label, row.display, row.caption]),
    ];
    expect(words.flat(2).join(' ').replace(ownWords, '')).not.toMatch(/[a-z\d]/i);
  }
});
