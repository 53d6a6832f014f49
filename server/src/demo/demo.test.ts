import { INBOX_KINDS } from '@owner-dashboard/shared';
import { newStorage } from '@test/database';
import { openContext } from '@/config/data-folder';
import { formatFor } from '@/middleware/locale';
import { listStaff, setAuthenticator, updateStaff } from '@/modules/access/staff.service';
import { companyFor, dashboardFor } from '@/modules/dashboard/dashboard.service';
import { Figures } from '@/modules/figures/figures';
import { countItems } from '@/modules/inbox/inbox.repository';
import { prepareDemo } from './company';
import { salesOn } from './orders';
import { BRANCHES } from './restaurants';
import { catchUp } from './trading';

const opened = [];
afterEach(async () => {
  for (const close of opened.splice(0)) await close();
});

async function startDemo(wallClock) {
  const storage = await newStorage();
  let now = Date.parse(`${wallClock}+03:00`);
  const context = await openContext(storage, () => now);
  opened.push(() => context.database.close().then(storage.remove));
  await prepareDemo(context);
  const ask = (reply, language = 'en') =>
    context.database.read(async (db) => {
      const format = formatFor({ language, arabicDigits: false });
      return reply(await Figures.open(db, { instant: now, scope: 'all', format }));
    });
  return {
    context,
    ask,
    home: (period) => ask((figures) => dashboardFor(figures, period)),
    moveTo(later) {
      now = Date.parse(`${later}+03:00`);
    },
  };
}

async function expectStories({ home, ask }) {
  const today = await home('today');
  expect(today.takings).toBeGreaterThan(0);
  expect(today.comparable).toBe(true);
  expect(today.tiles).toHaveLength(20);
  expect(today.tiles[0]).toMatchObject({ id: 'needs_look', headline: 'Al Wakrah' });
  expect(today.tiles.find(({ id }) => id === 'month_kept').value).not.toBeNull();
  expect((await home('last7')).comparable).toBe(true);
  expect((await home('month')).compareLabel).toBe('No fair comparison');
  const yesterday = await ask((figures) => figures.compare('yesterday'));
  expect(yesterday.branches.filter(({ current }) => current.takings > 0)).toHaveLength(9);
  for (const kind of INBOX_KINDS)
    expect(await ask(({ db }) => countItems(db, { kind, status: 'open' }))).toBeGreaterThan(0);
}

test.each([
  ['2027-01-01', '2027-01-02'],
  ['2028-02-29', '2028-03-01'],
  ['2027-12-31', '2028-01-01'],
])('the stories hold through %s and past its midnight', async (day, next) => {
  const demo = await startDemo(`${day}T00:00:00`);
  for (const time of [
    `${day}T00:00:00`,
    `${day}T03:30:00`,
    `${day}T11:00:00`,
    `${day}T23:59:59`,
    `${next}T00:00:05`,
  ]) {
    demo.moveTo(time);
    await catchUp(demo.context);
    await expectStories(demo);
  }
  const { setting } = await demo.ask((figures) => figures.compare('today'));
  expect(setting.recordsStart * 86_400_000).toBe(Date.UTC(Number(day.slice(0, 4)) - 1));
});

test('the lunch branches open one by one, each at the same minute every day', () => {
  const lunch = BRANCHES.filter(({ brand }) => brand.hours[0] === 0);
  const openings = (day) => lunch.map((branch) => salesOn(day, branch, 20_800, 1)[0].at % 86_400_000);
  expect(new Set(openings(20_824)).size).toBe(lunch.length);
  expect(openings(20_824)).toEqual(openings(20_817));
});

test('a restart fills the gap as if the demo had run throughout, and doubles nothing', async () => {
  const [stopped, running] = [await startDemo('2027-01-06T13:00:00'), await startDemo('2027-01-06T13:00:00')];
  expect((await running.home('month')).notTrading).toEqual(['Lusail']);
  for (const time of ['06T13:00:10', '06T23:50:00', '07T00:00:00', '08T09:00:00', '09T19:30:00']) {
    running.moveTo(`2027-01-${time}`);
    await catchUp(running.context);
  }
  stopped.moveTo('2027-01-09T19:30:00');
  await prepareDemo(stopped.context);
  await prepareDemo(stopped.context);
  const figuresOf = async (demo) => {
    const { takings, series, tiles } = await demo.home('month');
    return { takings, series, tiles };
  };
  expect(await figuresOf(stopped)).toEqual(await figuresOf(running));
  await expectStories(stopped);

  const { brands, branches } = await stopped.ask(companyFor, 'ar');
  expect([brands.length, branches.length]).toEqual([3, 9]);
  expect([...brands, ...branches].map(({ name }) => name).join()).not.toMatch(/[a-z]/i);
});

test('a restart lets the printed PIN in again, after a lockout and an authenticator', async () => {
  const { context } = await startDemo('2027-01-06T13:00:00');
  const owners = () => context.database.read((db) => listStaff(db, context.clock()));
  const [{ id }] = await owners();
  await setAuthenticator(context, id, true);
  await context.database.write((db) => updateStaff(db, id, { failures: 20 }));
  await prepareDemo(context);
  expect(await owners()).toMatchObject([{ locked: false, authenticator: false }]);
});
