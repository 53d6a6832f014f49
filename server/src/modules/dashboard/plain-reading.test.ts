import { BUILT_IN_TILES } from '@owner-dashboard/shared';
import { ok } from '@test/client';
import { startCompany } from '@test/company';

let company;
beforeEach(async () => {
  company = await startCompany({ now: '2027-01-06T13:20:00+03:00' });
});
afterEach(() => company.stop());

const sale = (at, total, rest = {}) => ({ branch: 'North', at, total, ...rest });
const review = (createdAt, stars) =>
  ok(
    company.till.post('/records/inbox', {
      items: [
        { id: createdAt, kind: 'review', title: 'Review', createdAt, review: { stars, channel: 'Web' } },
      ],
    }),
  );
const spend = (category, amount, date) =>
  ok(company.till.post('/records/costs', { costs: [{ id: date, branch: 'North', category, amount, date }] }));

test('the dashboard has every field of the spec’s Dashboard', async () => {
  const fields = 'scope period asOf currency takings compareTakings compareLabel comparable series tiles';
  const dashboard = await company.dashboard();
  expect(Object.keys(dashboard)).toEqual(expect.arrayContaining(fields.split(' ')));
  expect(dashboard).toMatchObject({ fetchedAt: '2027-01-06T10:20:00.000Z', live: true });
});

test('Busiest hour marks the hour in progress, and says when later hours have a day fewer', async () => {
  await company.sell([
    sale('2027-01-05T13:10', 5),
    sale('2027-01-06T12:10', 40),
    sale('2027-01-06T13:10', 50),
  ]);
  const today = await company.tile('busiest_hour');
  expect(today).toMatchObject({ headline: '13:00–14:00', caption: 'QAR 50.00, so far' });
  expect(today.detail.rows.map(({ label }) => label)).toEqual(['13:00–14:00, so far', '12:00–13:00']);
  expect(await company.tile('busiest_hour', 'yesterday')).toMatchObject({
    caption: 'QAR 5.00',
    detail: { notes: [] },
  });
  expect((await company.tile('busiest_hour', 'last7')).detail.notes).toEqual([
    'Today counts only up to 13:20, so later hours have one day fewer.',
  ]);
});

test('Month by month keeps this month’s comparison on this month’s row', async () => {
  await company.sell([
    sale('2026-12-01T12:00', 100),
    sale('2026-12-20T12:00', 900),
    sale('2027-01-01T12:00', 80),
  ]);
  const { headline, caption, detail } = await company.tile('month_by_month');
  expect(caption).toBe('Best month · QAR 1,000.00');
  expect([headline, detail.comparison, detail.windows]).toEqual(['Dec 2026', undefined, undefined]);
  expect(detail.rows.filter((row) => row.comparison)).toMatchObject([
    {
      label: 'January 2027, so far',
      caption: 'Against QAR 100.00 for 1–6 December, to 13:20',
      comparison: { changePercent: -20 },
    },
  ]);
});

test('Complaints says what it counted, and why there is nothing to hold it against', async () => {
  await company.sell([sale('2026-12-30T12:00', 100), sale('2027-01-06T12:00', 80)]);
  await review('2027-01-06T11:00', 1);
  expect(await company.tile('complaints')).toMatchObject({
    headline: '1 complaint',
    caption: '1 review received',
    detail: { notes: ['No fair comparison. No reviews were received in the earlier period.'] },
  });
  await review('2026-12-30T11:00', 2);
  await review('2026-12-30T12:00', 5);
  expect((await company.tile('complaints')).detail.notes).toEqual([
    'The earlier period (Wednesday 30 December, to 13:20): 1 complaint, 2 reviews received.',
  ]);
});

test('a commission of 0 on counter sales is not a commission figure, and hides no rate', async () => {
  await company.sell([sale('2027-01-06T12:00', 100, { commission: 0 })]);
  expect((await company.tile('delivery_platforms')).value).toBeNull();
  await company.sell([sale('2027-01-06T12:00', 50, { deliveryApp: 'Swift', commission: 10 })]);
  expect(await company.tile('delivery_platforms')).toMatchObject({
    caption: '20.0% of app sales',
    detail: { rows: [{ label: 'Swift', value: 10 }] },
  });
});

test('a branch with only refunds puts no share outside 0 to 1', async () => {
  await company.sell([sale('2027-01-06T12:00', 100), sale('2027-01-06T12:00', -60, { branch: 'South' })]);
  expect((await company.tile('takings')).detail.rows.map(({ share }) => share)).toEqual([null, null]);
});

test('a discount is not called a refund, nor a credit a lack of takings', async () => {
  await company.sell([sale('2027-01-06T12:00', 40, { lines: [{ item: 'Cake', quantity: 1, amount: 50 }] })]);
  const card = { title: 'Cakes', source: 'item', names: ['Cake'] };
  const { id } = await ok(company.office.post('/office/api/custom-cards', card));
  expect((await company.tile(id)).caption).toBe('More than the net takings');
  await spend('food', -5, '2027-01-06');
  expect((await company.tile('food_cost')).caption).toBe('Credits are more than costs');
});

test('a cost page says when last month’s sales are recorded only in part', async () => {
  await company.sell([sale('2026-12-20T12:00', 100)]);
  await spend('payroll', 300, '2026-12-31');
  expect((await company.tile('payroll')).detail.notes).toContain('Sales are recorded only from 20 December.');
});

test('no Arabic page has a middle dot, which reads as a zero', async () => {
  await company.sell([
    sale('2026-12-30T12:00', 100),
    sale('2027-01-05T12:00', 50, { deliveryApp: 'Swift', commission: 10 }),
    sale('2027-01-06T12:00', 70, { branch: 'South' }),
  ]);
  await spend('food', 20, '2027-01-05');
  await review('2027-01-06T11:00', 1);
  for (const id of [...BUILT_IN_TILES, 'takings']) {
    const page = await ok(
      company.phone.get(`/tiles/${id}`, { headers: { 'Accept-Language': 'ar-u-nu-arab' } }),
    );
    expect(JSON.stringify(page)).not.toContain('·');
  }
});
