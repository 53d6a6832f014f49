import { ok } from '@test/client';
import { startCompany } from '@test/company';

const PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';
const asLogo = (type, bytes) => `data:image/${type};base64,${Buffer.from(bytes).toString('base64')}`;

let company;
beforeEach(async () => {
  company = await startCompany({ now: '2027-01-06T13:00:00+03:00' });
});
afterEach(() => company.stop());

const send = (method, path, data = undefined) =>
  company.office.request({ method, url: `/office/api${path}`, data });
const read = (path) => ok(send('get', path));
const sell = (brand, branch, at = '2027-01-06T12:00') => company.sell([{ brand, branch, at, total: 10 }]);
const named = (rows, name) => rows.find((row) => row.name === name);

describe('the company', () => {
  test('its name and logo reach the phone, and the logo can be removed', async () => {
    await ok(send('patch', '/company', { name: ' Pearl Group ', logo: PNG }));
    expect(await ok(company.phone.get('/company'))).toMatchObject({ name: 'Pearl Group', logo: PNG });
    await ok(send('patch', '/company', { logo: null }));
    expect(await read('/company')).toMatchObject({ name: 'Pearl Group', logo: null });
  });

  test('a logo that is not a small PNG or JPEG is refused, with the rest of the change', async () => {
    const jpeg = (size) => asLogo('jpeg', Buffer.alloc(size, 'ffd8ff', 'hex'));
    const refused = [
      asLogo('svg+xml', '<svg/>'),
      asLogo('png', '<svg/>'),
      'https://example.com/a.png',
      jpeg(150_001),
    ];
    for (const logo of refused) {
      const { status, data } = await send('patch', '/company', { name: 'Other', logo });
      expect([status, data.message]).toEqual([400, expect.stringMatching(/^The logo must be/)]);
    }
    expect(await read('/company')).toMatchObject({ name: 'Test Group', logo: null });
    await ok(send('patch', '/company', { logo: jpeg(150_000) }));
  });

  test('the brand of sales that name none follows its name', async () => {
    await sell(undefined, 'West Bay');
    await ok(send('patch', '/company', { name: 'Pearl Group' }));
    expect((await read('/branches')).brands).toMatchObject([{ name: 'Pearl Group' }]);
  });

  test('its time zone can change until it has sales', async () => {
    const move = async (timeZone) => (await send('put', '/company/time-zone', { timeZone })).status;
    expect([await move('Doha'), await move('Europe/London')]).toEqual([400, 204]);
    await sell('Karak House', 'West Bay');
    expect([await move('Asia/Qatar'), await move('Europe/London')]).toEqual([409, 204]);
    expect(await read('/company')).toMatchObject({ timeZone: 'Europe/London', hasSales: true });
  });
});

describe('brands and branches', () => {
  test('each branch is listed with its last sale up to now', async () => {
    await sell('Karak House', 'West Bay', '2027-01-04T21:15');
    await sell('Karak House', 'Lusail', '2027-01-06T18:00');
    expect((await read('/branches')).branches).toMatchObject([
      { name: 'Lusail', lastSaleAt: null },
      { name: 'West Bay', lastSaleAt: '2027-01-04T18:15:00.000Z' },
    ]);
  });

  test("a renamed and moved branch keeps its till's sales, and a change keeps what it does not name", async () => {
    await sell('Karak House', 'WB-01');
    const [{ id }] = (await read('/branches')).branches;
    const { id: brandId } = await ok(send('post', '/brands', { name: 'Grill' }));
    await ok(send('patch', `/branches/${id}`, { name: 'West Bay', nameAr: 'الخليج الغربي', brandId }));
    await ok(send('patch', `/branches/${id}`, { closedFrom: '2027-02-01' }));
    await sell('Karak House', 'WB-01');
    expect((await read('/branches')).branches).toMatchObject([
      { id, brandId, name: 'West Bay', nameAr: 'الخليج الغربي', closedFrom: '2027-02-01' },
    ]);
    expect((await company.dashboard('today', `brand:${brandId}`)).takings).toBe(20);

    await ok(send('patch', `/branches/${id}`, { nameAr: ' ', closedFrom: null }));
    expect((await read('/branches')).branches).toMatchObject([{ nameAr: null, closedFrom: null }]);
  });

  test('two branches of one brand cannot share a name, by a rename or by a move', async () => {
    await sell('Karak House', 'West Bay');
    await sell('Karak House', 'Lusail');
    await sell('Grill', 'Pearl');
    const { branches, brands } = await read('/branches');
    const change = async (name, body) =>
      (await send('patch', `/branches/${named(branches, name).id}`, body)).status;
    expect(await change('Lusail', { name: 'west  BAY' })).toBe(409);
    expect(await change('Lusail', { name: 'LUSAIL', nameAr: 'لوسيل' })).toBe(204);
    expect(await change('West Bay', { nameAr: 'لوسيل' })).toBe(409);
    expect(await change('Pearl', { name: 'West Bay' })).toBe(204);
    expect(await change('Pearl', { brandId: named(brands, 'Karak House').id })).toBe(409);
    expect(await change('Pearl', { brandId: '999' })).toBe(400);
  });

  test("a brand cannot take another's name, nor the name that tills use for it", async () => {
    await sell('KH', 'West Bay');
    const [{ id }] = (await read('/branches')).brands;
    await ok(send('patch', `/brands/${id}`, { name: 'Karak House', nameAr: 'بيت الكرك' }));
    for (const name of ['karak house', 'بيت الكرك', 'KH'])
      expect((await send('post', '/brands', { name })).status).toBe(409);
    const grill = await ok(send('post', '/brands', { name: 'Grill' }));
    expect((await send('patch', `/brands/${grill.id}`, { name: 'Karak House' })).status).toBe(409);
  });
});

test('special days are added, corrected and removed', async () => {
  const ramadan = { name: 'Ramadan', nameAr: 'رمضان', from: '2027-02-08', to: '2027-03-08' };
  const { id } = await ok(send('post', '/special-days', ramadan));
  const eid = await ok(send('post', '/special-days', { name: 'Eid', from: '2027-03-10', to: '2027-03-10' }));
  await ok(send('put', `/special-days/${id}`, { ...ramadan, to: '2027-03-09' }));
  for (const to of ['2027-02-07', '2027-02-30', '2029-03-08'])
    expect((await send('put', `/special-days/${id}`, { ...ramadan, to })).status).toBe(400);
  expect((await read('/special-days')).specialDays).toMatchObject([
    { name: 'Eid', nameAr: null },
    { ...ramadan, to: '2027-03-09' },
  ]);
  await ok(send('delete', `/special-days/${eid.id}`));
  expect((await read('/special-days')).specialDays).toMatchObject([{ id }]);
});

test('an id that names nothing is a 404', async () => {
  for (const id of ['7', 'seven']) {
    expect((await send('patch', `/brands/${id}`, { name: 'A' })).status).toBe(404);
    expect((await send('patch', `/branches/${id}`, { name: 'A' })).status).toBe(404);
    expect((await send('delete', `/special-days/${id}`)).status).toBe(404);
  }
});
