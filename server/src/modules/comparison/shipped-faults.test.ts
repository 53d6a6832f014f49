// Each test is a fault that some other product has shipped.
import { startCompany } from '@test/company';

let company;
afterEach(() => company.stop());

async function trading(now, sales, timeZone = undefined) {
  company = await startCompany({ now, timeZone });
  await company.sell(sales.map(([at, total, more]) => ({ branch: 'A', at, total, ...more })));
}

const WEDNESDAY = '2027-01-06T13:00:00+03:00';
const everyDay = (month, days, time = '10:00') =>
  Array.from({ length: days }, (_, day) => [`${month}-${String(day + 1).padStart(2, '0')}T${time}`, 100]);

test('part of today is held against neither all of the earlier day nor a pro-rated total', async () => {
  await trading(WEDNESDAY, [
    ['2026-12-30T12:00', 100],
    ['2026-12-30T20:00', 2300],
    ['2027-01-06T12:00', 110],
  ]);
  const { compareTakings, changePercent, compareSeries, series } = await company.dashboard();
  expect([compareTakings, changePercent]).toEqual([100, 10]);
  expect(compareSeries.map(({ x }) => x)).toEqual(series.map(({ x }) => x));
});

test('month to date is held against the same dates, and never 30 days against 29', async () => {
  await trading('2028-03-29T13:00:00+03:00', [...everyDay('2028-02', 29), ...everyDay('2028-03', 30)]);
  expect(await company.dashboard('month')).toMatchObject({
    takings: 2900,
    compareTakings: 2900,
    windows: { earlier: { from: '2028-02-01T00:00', to: '2028-02-29T13:00' } },
  });
  await company.setNow('2028-03-30T13:00:00+03:00');
  expect(await company.dashboard('month')).toMatchObject({
    changePercent: null,
    reasonText: 'February 2028 has no day 30 to compare with.',
  });
});

test('29 February shifts no later point', async () => {
  await trading('2028-03-01T13:00:00+03:00', [
    ...[
      ...everyDay('2027-01', 31),
      ...everyDay('2027-02', 28),
      ['2027-03-01T10:00', 7],
      ['2027-03-02T10:00', 900],
    ],
    ...[...everyDay('2028-01', 31), ...everyDay('2028-02', 29), ['2028-03-01T10:00', 9]],
  ]);
  const { series, compareSeries } = await company.dashboard('year');
  expect(series.map(({ t, value }) => [t, value])).toEqual([
    ['2028-01', 3100],
    ['2028-02', 6000],
    ['2028-03', 6009],
  ]);
  expect(compareSeries.map(({ t, value }) => [t, value])).toEqual([
    ['2027-01', 3100],
    ['2027-02', 5900],
    ['2027-03', 5907],
  ]);
  expect(compareSeries.map(({ x }) => x)).toEqual(series.map(({ x }) => x));
  expect((await company.tile('takings', 'year')).detail.notes.join()).toContain('29 February');
});

test("today is the company's, whatever zone the till or the reader is in", async () => {
  await trading('2027-01-05T21:30:00Z', [
    ['2027-01-05T20:59:59Z', 900],
    ['2027-01-05T21:00:00Z', 10],
    ['2027-01-05T13:10:00-08:00', 5],
  ]);
  expect(await company.dashboard()).toMatchObject({
    takings: 15,
    utcOffset: 180,
    windows: { current: { from: '2027-01-06T00:00', to: '2027-01-06T00:30' } },
  });
});

test('clocks going back neither blank nor double an hour', async () => {
  const sales = [
    ['2026-10-25T01:45:00+01:00', 10],
    ['2026-10-25T01:05:00+00:00', 20],
    ['2026-10-25T23:30', 40],
    ['2026-10-26T00:00', 900],
  ];
  await trading('2026-10-25T01:10:00+00:00', sales, 'Europe/London');
  expect((await company.dashboard()).takings).toBe(30);
  await company.setNow('2026-10-26T09:00:00Z');
  const { takings, series } = await company.dashboard('yesterday');
  expect([takings, series.length, series[1].value]).toEqual([70, 24, 30]);
});

test('clocks going forward keep both sides cut at the same time of day', async () => {
  await trading(
    '2027-03-28T12:00:00+01:00',
    [
      ['2027-03-21T11:30:00Z', 100],
      ['2027-03-21T12:30:00Z', 900],
      ['2027-03-28T10:30:00Z', 150],
    ],
    'Europe/London',
  );
  expect(await company.dashboard()).toMatchObject({ takings: 150, compareTakings: 100 });
});

test('a negative earlier total flips no sign, and a true 0% is level', async () => {
  await trading(WEDNESDAY, [
    ['2026-12-29T09:00', 50],
    ['2027-01-05T09:00', 50],
    ['2026-12-30T09:00', 20],
    ['2026-12-30T10:00', -80],
    ['2027-01-06T09:00', 30],
  ]);
  expect(await company.dashboard()).toMatchObject({
    changePercent: null,
    reasonText: 'Refunds were more than sales on Wednesday 30 December, to 13:00.',
  });
  expect(await company.dashboard('yesterday')).toMatchObject({
    comparable: true,
    changePercent: 0,
    compareLabel: 'Level with the Tuesday before',
  });
});

test('a refund is subtracted once, on its own day, and its sale stays', async () => {
  await trading(WEDNESDAY, [
    ['2027-01-05T09:00', 50, { id: '7' }],
    ['2027-01-06T09:00', 80, { id: '7' }],
    ['2027-01-06T10:00', -50, { id: '7' }],
  ]);
  expect((await company.dashboard('yesterday')).takings).toBe(50);
  expect((await company.dashboard()).takings).toBe(30);
});

test("a till's retry doubles nothing, and a late sync lands on the day of the sale", async () => {
  await trading(WEDNESDAY, []);
  const sales = [{ id: '1', branch: 'A', at: '2027-01-05T23:50', total: 50 }];
  const outcomes = await Promise.all([1, 2, 3, 4].map(() => company.sell(sales)));
  expect(outcomes.map(({ added }) => added).sort()).toEqual([0, 0, 0, 1]);
  expect((await company.dashboard('yesterday')).takings).toBe(50);
  expect((await company.dashboard()).takings).toBe(0);
});

test('parts add up to the total', async () => {
  await trading(
    WEDNESDAY,
    Array.from({ length: 300 }, (_, n) => [
      '2027-01-06T09:00',
      [0.1, 0.2, 0.07][n % 3],
      { branch: `B${n % 7}` },
    ]),
  );
  const { value, detail } = await company.tile('takings');
  expect(value).toBe(37);
  expect(detail.rows.reduce((sum, row) => sum + Math.round(row.value * 100), 0)).toBe(3700);
});
