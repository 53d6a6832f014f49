import { ok } from '@test/client';
import { startCompany } from '@test/company';
import { invalid } from '@/refusal';
import { salesIntake } from './intake';

let company;
beforeEach(async () => (company = await startCompany({ now: '2027-01-06T13:00:00+03:00' })));
afterEach(() => company.stop());

const at = Date.parse('2027-01-06T12:00+03:00');
const sale = (id, riyals, rest = {}) => ({ id, branch: 'North', at, total: riyals * 100, ...rest });

/** Hands over every request before the first can begin, so that they wait together. */
async function sendTogether(...requests) {
  const take = salesIntake(company.context);
  const results = await Promise.allSettled(
    requests.map((sales) => take(Array.isArray(sales) ? () => sales : sales)),
  );
  return results.map(({ value, reason }) => value ?? reason.message);
}

test('requests stored together are each told their own outcome, in the order they came', async () => {
  const malformed = () => {
    throw invalid('Malformed.');
  };
  expect(
    await sendTogether(
      [sale('1', 10), sale('2', 20)],
      malformed,
      [sale('1', 10), sale('2', 25)],
      [sale('3', 1)],
    ),
  ).toEqual([
    { added: 2, updated: 0, unchanged: 0 },
    'Malformed.',
    { added: 0, updated: 1, unchanged: 1 },
    { added: 1, updated: 0, unchanged: 0 },
  ]);
  expect((await company.dashboard()).takings).toBe(36);
});

test('a request that storing refuses leaves nothing behind, and takes no other with it', async () => {
  const inBay = (id, brand) => sale(id, 1, { branch: 'West Bay', brand });
  await sendTogether([inBay('a', 'Grill'), inBay('b', 'Tea')]);
  expect(
    await sendTogether([sale('1', 10)], [sale('2', 500, { branch: 'Ghost' }), inBay('c')], [sale('3', 20)]),
  ).toEqual([
    { added: 1, updated: 0, unchanged: 0 },
    expect.stringMatching(/^sales\[1\]\.branch: more than one branch/),
    { added: 1, updated: 0, unchanged: 0 },
  ]);
  expect((await company.dashboard()).takings).toBe(32);
  expect((await ok(company.phone.get('/company'))).branches.map(({ name }) => name)).not.toContain('Ghost');
});

test('more requests than one turn holds are all stored', async () => {
  const outcomes = await sendTogether(...Array.from({ length: 100 }, (_, id) => [sale(String(id), 1)]));
  expect(outcomes.filter(({ added }) => added === 1)).toHaveLength(100);
  expect((await company.dashboard()).takings).toBe(100);
});
