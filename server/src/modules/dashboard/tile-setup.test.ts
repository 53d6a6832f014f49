import { ok } from '@test/client';
import { startCompany } from '@test/company';

let company;
beforeAll(async () => {
  company = await startCompany();
  const lines = [
    { item: 'Chai', quantity: 2, amount: 10 },
    { item: 'Cake', quantity: 1, amount: 25 },
  ];
  await company.sell([
    { branch: 'North', at: '2027-01-06T12:00', total: 35, lines },
    { branch: 'North', at: '2027-01-05T12:00', total: 10, lines: lines.slice(0, 1) },
  ]);
});
afterAll(() => company.stop());

const onHome = async () => (await company.dashboard()).tiles.map(({ id }) => id);
const choose = (tiles) => company.office.put('/office/api/tiles', { tiles });
const CARDS = '/office/api/custom-cards';

test('a new company starts with the tiles that need only sales', async () => {
  const { tiles, available } = await ok(company.office.get('/office/api/tiles'));
  expect(await onHome()).toEqual(tiles);
  const off = available.map(({ id }) => id).filter((id) => !tiles.includes(id));
  expect(off).toEqual(['month_kept', 'food_cost', 'delivery_platforms', 'payroll', 'complaints', 'loyalty']);
});

test('Home keeps Head Office’s order, a bad list changes nothing, and an emptied list stays empty', async () => {
  await ok(choose(['payroll', 'brands']));
  for (const bad of [['brands', 'brands'], ['takings'], ['constructor'], 'brands', undefined])
    expect((await choose(bad)).status).toBe(400);
  expect((await company.dashboard()).tiles).toMatchObject([
    { id: 'payroll', order: 0 },
    { id: 'brands', order: 1 },
  ]);
  await ok(choose([]));
  expect(await onHome()).toEqual([]);
  expect((await company.phone.get('/tiles/constructor')).status).toBe(404);
});

test('a custom card is made from known names, changed, and taken off Home when deleted', async () => {
  await ok(choose(['brands']));
  expect(await ok(company.office.get(`${CARDS}/names?source=item`))).toEqual({
    names: ['Cake', 'Chai'],
    more: false,
  });
  expect((await ok(company.office.get(`${CARDS}/names?source=item&search=HA`))).names).toEqual(['Chai']);
  const card = { title: 'Sweets', titleAr: 'حلويات', source: 'item', names: ['Cake'] };
  expect((await company.office.post(CARDS, { ...card, names: ['Caek'] })).status).toBe(400);

  const { id } = await ok(company.office.post(CARDS, card));
  expect(await ok(company.office.get(CARDS))).toEqual({ cards: [{ id, ...card }] });
  expect(await onHome()).toEqual(['brands', id]);
  expect((await company.tile(id)).value).toBe(25);
  expect((await company.tile(id, 'yesterday')).value).toBe(0);
  const inArabic = await ok(company.phone.get(`/tiles/${id}`, { headers: { 'Accept-Language': 'ar' } }));
  expect(inArabic.title).toBe('حلويات');

  await ok(company.office.put(`${CARDS}/${id}`, { ...card, names: ['Cake', 'Chai', 'chai'] }));
  expect((await company.tile(id)).value).toBe(35);

  await ok(company.office.delete(`${CARDS}/${id}`));
  expect((await ok(company.office.get('/office/api/tiles'))).tiles).toEqual(['brands']);
  expect((await company.phone.get(`/tiles/${id}`)).status).toBe(404);
  expect((await company.office.put(`${CARDS}/${id}`, card)).status).toBe(404);
});
