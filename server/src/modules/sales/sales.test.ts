import { randomBytes } from 'node:crypto';
import { ok } from '@test/client';
import { startCompany } from '@test/company';

let company;
beforeEach(async () => (company = await startCompany({ now: '2027-01-06T13:00:00+03:00' })));
afterEach(() => company.stop());

const SALE = { id: 'R-1', branch: 'West Bay', at: '2027-01-06T12:00', total: 46.5 };
const takings = async (period) => (await company.dashboard(period)).takings;
const post = (...sales) => company.till.post('/records/sales', { sales });
const branches = async () => (await ok(company.phone.get('/company'))).branches.map(({ name }) => name);

test('a sale is corrected by sending it again, and a void is final', async () => {
  expect(await company.sell([SALE, SALE])).toEqual({ added: 1, updated: 0, unchanged: 1 });
  expect(await company.sell([{ ...SALE, branch: ' west bay ', at: '2027-01-06T09:00:00Z' }])).toMatchObject({
    unchanged: 1,
  });
  expect(await company.sell([{ ...SALE, total: 40 }])).toMatchObject({ updated: 1 });
  expect(await takings()).toBe(40);
  expect(await company.sell([{ ...SALE, voided: true }])).toMatchObject({ updated: 1 });
  expect(await company.sell([SALE])).toMatchObject({ unchanged: 1 });
  expect(await takings()).toBe(0);
  expect((await company.tile('branches_selling')).headline).toBe('0 of 1');
});

test('the same id is another sale on another day, till or branch', async () => {
  const others = [{ at: '2027-01-05T12:00' }, { till: 2 }, { branch: 'Lusail' }];
  expect(await company.sell([SALE, ...others.map((change) => ({ ...SALE, ...change }))])).toMatchObject({
    added: 4,
  });
  expect(await takings('last7')).toBe(186);
});

test('a sale dated ahead counts nowhere until its minute', async () => {
  await company.sell([{ ...SALE, at: '2027-01-06T13:01', payments: [{ method: 'Card', amount: 46.5 }] }]);
  expect(await takings('month')).toBe(0);
  expect((await company.tile('payment', 'month')).value).toBeNull();
  await company.setNow('2027-01-06T13:01:00+03:00');
  expect(await takings('month')).toBe(46.5);
});

test('two brands can each have a West Bay, and a record that could mean either is refused', async () => {
  await company.sell([
    { ...SALE, brand: 'Grill' },
    { ...SALE, brand: 'Tea' },
  ]);
  expect(await branches()).toEqual(['West Bay (Grill)', 'West Bay (Tea)']);
  const { status, data } = await post({ ...SALE, branch: 'New' }, SALE);
  expect([status, data.message]).toEqual([
    400,
    expect.stringMatching(/^sales\[1\]\.branch: more than one branch/),
  ]);
  expect(await branches()).toHaveLength(2);
});

test('history without a brand belongs to the first brand that names the branch', async () => {
  await company.sell([SALE]);
  expect(await company.sell([{ ...SALE, brand: 'Grill' }])).toMatchObject({ unchanged: 1 });
  expect((await ok(company.phone.get('/company'))).brands.map(({ name }) => name)).toEqual(['Grill']);
});

test('a bad record is named, and nothing of its batch is stored', async () => {
  const faults = [
    ['total', { total: 1.005 }],
    ['total', { total: '46.5' }],
    ['total', { total: 1e12 }],
    ['at', { at: '2027-02-30T10:00' }],
    ['at', { at: '2027-01-06' }],
    ['at', { at: '1970-01-01T00:00:00Z' }],
    ['branch', { branch: '  ' }],
    ['branch', { branch: 'A\u0000' }],
    ['id', { id: undefined }],
    ['void', { void: true }],
    ['payments', { payments: [{ method: 'Card', amount: 46 }] }],
  ];
  for (const [field, change] of faults) {
    const { status, data } = await post(SALE, { ...SALE, id: 'R-2', ...change });
    expect([status, data.message]).toEqual([400, expect.stringContaining(`sales[1].${field}`)]);
  }
  expect((await post(...Array(1001).fill(SALE))).data.message).toContain('1000');
  expect(await branches()).toEqual([]);
});

test.each([
  [3, 15, 3],
  [3, -15, -3],
  [-3, -15, -3],
])(
  'a refund hands back its line of %d for %d and its commission of %d',
  async (quantity, amount, commission) => {
    const sale = (total, line, kept) => ({
      ...SALE,
      total,
      lines: [{ item: 'Chai', ...line }],
      deliveryApp: 'App',
      commission: kept,
    });
    await company.sell([
      sale(25, { quantity: 5, amount: 25 }, 5),
      sale(-15, { quantity, amount }, commission),
    ]);
    expect((await company.tile('top_seller')).detail.rows).toMatchObject([
      { value: 2, caption: 'QAR 10.00' },
    ]);
    expect((await company.tile('delivery_platforms')).value).toBe(2);
  },
);

test('names of 5,000 characters are kept whole, and still match whatever their case', async () => {
  const name = randomBytes(3750).toString('base64');
  const sale = (spelling) => ({ ...SALE, branch: spelling, brand: spelling, orderType: spelling });
  expect(await company.sell([sale(name), sale(name.toUpperCase())])).toMatchObject({
    added: 1,
    unchanged: 1,
  });
  expect(await branches()).toEqual([name]);
});
