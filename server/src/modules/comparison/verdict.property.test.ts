import fc from 'fast-check';
import { DateTime } from 'luxon';
import { needsALook } from './trading';
import { likeForLike, verdictOn } from './verdict';
import { windowsFor } from './windows';

// The rule is written out a second time here, plainly and over raw sales, sharing no code with the module.

const DAY_MS = 86_400_000;
const dayOf = (date) => date.toMillis() / DAY_MS;
const daysOf = ({ from, to }) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const wholeDay = (day) => ({ from: day, to: day, cut: 1439 });
const inside = (sales, { from, to, cut }) =>
  sales.filter(({ day, minute }) => day >= from && (day < to || (day === to && minute <= cut)));
const takingsOf = (branches, window) =>
  branches.flatMap(({ sales }) => inside(sales, window)).reduce((sum, { total }) => sum + total, 0);
const sellsIn = ({ sales }, window, fromMinute = 0) =>
  inside(sales, window).filter(({ total, minute }) => total > 0 && minute >= fromMinute);
const daysSold = (...selling) => new Set(sellsIn(...selling).map(({ day }) => day));
const sold = (branch, window) => sellsIn(branch, window).length > 0;

function plainWindows(period, date, cut) {
  const today = dayOf(date);
  if (period === 'month' || period === 'year') {
    const before = date.minus({ [period]: 1 });
    const earlier = { from: dayOf(before.startOf(period)), to: dayOf(before), cut };
    return [{ from: dayOf(date.startOf(period)), to: today, cut }, before.day === date.day ? earlier : null];
  }
  const current =
    period === 'yesterday'
      ? wholeDay(today - 1)
      : { from: today - (period === 'last7' ? 6 : 0), to: today, cut };
  return [current, { ...current, from: current.from - 7, to: current.to - 7 }];
}

const closedBy = ({ closedFrom }, day) => closedFrom !== null && closedFrom <= day;
const ignored = (branch, { current, earlier }) =>
  ![current, earlier, { ...current, from: current.to - 6 }].some((window) => sold(branch, window));

function incomplete(branch, { current, earlier }) {
  const { filesTo, unfinished } = branch;
  const touches = (window) => window && daysOf(window).includes(unfinished);
  const runsPast = filesTo && current.to * 1440 + current.cut > filesTo.day * 1440 + filesTo.minute;
  return Boolean((runsPast && !closedBy(branch, current.to)) || touches(current) || touches(earlier));
}

function wasNotTrading(branch, view) {
  const { current, earlier, weekly } = view;
  if (ignored(branch, view)) return false;
  const soldNow = sold(branch, current);
  const soldBy = (to, cut) => sold(branch, { from: 0, to, cut });
  if (!soldBy(earlier.from, 1439) || (soldNow && !soldBy(earlier.to, earlier.cut))) return true;
  if (sold(branch, earlier) && closedBy(branch, current.to)) return true;
  const wholeEarlier = { ...earlier, cut: 1439 };
  if (weekly) {
    return [0, 240].some((fromMinute) => {
      const then = daysSold(branch, wholeEarlier, fromMinute);
      return [...daysSold(branch, current, fromMinute)].some((day) => !then.has(day - 7));
    });
  }
  const then = daysSold(branch, wholeEarlier);
  const diary = daysOf(earlier).map((day) => (then.has(day) ? 'x' : '.'));
  return soldNow && (diary.join('').includes('.......') || daysSold(branch, current).size >= 2 * then.size);
}

function plainVerdict(branches, view) {
  const { current, earlier, weekly, specialDays } = view;
  const takings = takingsOf(branches, current);
  const blaming = (reason, test) => {
    const blamed = branches.filter((branch) => test(branch, view)).map(({ id }) => id);
    return blamed.length > 0 && { takings, reason, blamed };
  };
  const uneven = (range) =>
    daysOf(current).some((day) => daysOf(range).includes(day) !== daysOf(range).includes(day - 7));
  const refusal =
    blaming('records_incomplete', incomplete) ||
    (!earlier && { takings, reason: 'no_matching_day' }) ||
    (weekly && specialDays.some(uneven) && { takings, reason: 'special_days' }) ||
    blaming('branch_not_trading', wasNotTrading);
  if (refusal) return refusal;
  const before = takingsOf(branches, earlier);
  if (before <= 0) return { takings, reason: 'no_earlier_sales' };
  const tenths = Math.floor((Math.abs(takings - before) * 2000 + before) / (2 * before));
  return { takings, reason: null, changePercent: (takings < before ? 0 - tenths : tenths) / 10 };
}

/** What the server would read from its rollups. */
function factsOf(branch, { current, earlier }) {
  const ever = { from: 0, to: Infinity, cut: 1439 };
  const windowFacts = (window) => ({
    takings: window ? takingsOf([branch], window) : 0,
    soldByCut: !!window && sold(branch, { ...window, from: window.to }),
    soldLateByCut: !!window && sellsIn(branch, { ...window, from: window.to }, 240).length > 0,
  });
  const { id, closedFrom, filesTo, unfinished } = branch;
  return {
    id,
    closedFrom,
    firstSale: sellsIn(branch, ever)[0] ?? null,
    files: filesTo ? [{ from: 0, to: filesTo.day, cut: filesTo.minute }] : [],
    unfinished: unfinished === null ? [] : [wholeDay(unfinished)],
    sold: daysSold(branch, ever),
    soldLate: daysSold(branch, ever, 240),
    current: windowFacts(current),
    earlier: windowFacts(earlier),
  };
}

const MINUTES = [0, 239, 240, 780, 781, 1200, 1439];
const minute = fc.constantFrom(...MINUTES);
const seldom = (arbitrary, odds) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(null), weight: odds });
/** Most of the rule's edges lie within two weeks of today, of a month ago or of a year ago. */
const daysAgo = fc.oneof(
  fc.constantFrom(7, 8, 13, 36, 62, 400),
  fc.nat(15),
  fc.nat(65),
  fc.integer({ min: 355, max: 440 }),
);
const spell = fc.record({ ago: daysAgo, days: fc.constantFrom(1, 2, 6, 7, 7, 9) });

const story = fc.record({
  minutes: fc.subarray(MINUTES, { minLength: 1, maxLength: 3 }),
  totals: fc.array(fc.integer({ min: 1, max: 4000 }), { minLength: 1, maxLength: 5 }),
  opened: seldom(daysAgo, 3),
  stopped: seldom(daysAgo, 5),
  closed: seldom(daysAgo, 8),
  restDay: seldom(fc.nat(6), 3),
  shut: seldom(spell, 2),
  lateNights: fc.boolean(),
  refund: seldom(fc.record({ ago: daysAgo, minute, total: fc.integer({ min: -30_000, max: -1 }) }), 2),
  filesTo: seldom(fc.record({ ago: fc.nat(2), minute }), 12),
  unfinished: seldom(daysAgo, 25),
});

function branchFrom(told, id, today) {
  const { minutes, totals, opened, stopped, restDay, shut, lateNights, refund, filesTo } = told;
  const sales = daysOf({ from: today - (opened ?? 740), to: today - (stopped ?? 0) }).flatMap((day) => {
    const isShut =
      day % 7 === restDay || (shut && day >= today - shut.ago && day < today - shut.ago + shut.days);
    // A day with the doors shut can still hold the tail of the night before.
    const times = minutes.filter((at) => !isShut || (lateNights && at < 240));
    const firstDay = day === today - (opened ?? 740);
    return (firstDay ? times.slice(-1) : times).map((at) => ({
      day,
      minute: at,
      total: totals[(day + at) % totals.length],
    }));
  });
  return {
    id,
    sales: refund ? [...sales, { ...refund, day: today - refund.ago }] : sales,
    closedFrom: told.closed === null ? null : today - told.closed + 1,
    filesTo: filesTo && { day: today - filesTo.ago, minute: filesTo.minute },
    unfinished: told.unfinished === null ? null : today - told.unfinished,
  };
}

const company = fc.record({
  date: fc.constantFrom(
    '2027-01-01',
    '2027-01-06',
    '2027-02-02',
    '2027-03-08',
    '2027-03-28',
    '2027-03-30',
    '2028-02-29',
    '2028-03-01',
    '2028-12-31',
  ),
  cut: minute,
  period: fc.constantFrom('today', 'yesterday', 'last7', 'month', 'year'),
  stories: fc.array(story, { minLength: 1, maxLength: 3 }),
  special: seldom(spell, 3),
});

test('the verdict agrees with the rule written out plainly, on random companies', () => {
  const reasons = new Set();
  const agrees = ({ date, cut, period, stories, special }) => {
    const now = DateTime.fromISO(date, { zone: 'utc' });
    const today = dayOf(now);
    const [current, earlier] = plainWindows(period, now, cut);
    const specialDays = special
      ? [{ from: today - special.ago, to: today - special.ago + special.days * 2 }]
      : [];
    const view = { current, earlier, specialDays, weekly: period !== 'month' && period !== 'year' };
    const branches = stories.map((told, id) => branchFrom(told, id, today));

    const windows = windowsFor(period, { day: today, minute: cut });
    expect(windows).toEqual({ kind: period, current, earlier });
    const facts = branches.map((branch) => factsOf(branch, view));
    const setting = { windows, specialDays, recordsStart: null };
    const { takings, reason, changePercent, blamed } = verdictOn(facts, setting);
    const expected = plainVerdict(branches, view);
    expect({ takings, reason, changePercent, blamed: blamed?.map(({ branch }) => branch.id) }).toEqual(
      expected,
    );
    reasons.add(reason);

    const sound = (branch) =>
      !incomplete(branch, view) && !wasNotTrading(branch, view) && !ignored(branch, view);
    const others = expected.blamed && earlier ? branches.filter(sound) : [];
    const comparable = plainVerdict(others, view).reason === null;
    expect(likeForLike(facts, setting)?.map(({ id }) => id)).toEqual(
      comparable ? others.map(({ id }) => id) : undefined,
    );

    if (period !== 'today') return;
    const silent = (branch) =>
      sold(branch, earlier) &&
      !sold(branch, current) &&
      !closedBy(branch, today) &&
      !incomplete(branch, { current });
    expect(facts.map((branch) => needsALook(branch, windows))).toEqual(branches.map(silent));
  };
  fc.assert(fc.property(company, agrees), { seed: 3, numRuns: 1500 });
  expect(reasons.size).toBe(6);
});
