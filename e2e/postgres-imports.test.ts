import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { ok } from '@test/client';
import { newStorage } from '@test/database';
import { serveCompany } from './support/server';

const withPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

withPostgres("Head Office's imports on PostgreSQL, each in a process of its own", () => {
  let storage, company;
  beforeAll(async () => {
    storage = await newStorage();
    company = await serveCompany({ env: { DATABASE_URL: storage.url } });
  });
  afterAll(async () => {
    await company.remove();
    await storage.remove();
  });

  const post = (path, ...rest) => company.office.post(`/office/api/imports${path}`, ...rest);
  const takings = async () => (await company.dashboard('yesterday')).takings;
  async function ended(request) {
    let run = await ok(request);
    while (['running', 'undoing'].includes(run.state)) {
      await sleep(20);
      run = await ok(company.office.get(`/office/api/imports/${run.id}`));
    }
    return run;
  }

  test('a file is previewed, replaces live sales when asked, and is undone', async () => {
    await company.sell([{ id: 'live', branch: 'Lusail', at: '2027-01-05T10:00', total: 10 }]);
    const rows = Array.from(
      { length: 2000 },
      (_, id) => `${id},${id % 2 ? 'Lusail' : 'سوق واقف'},2027-01-05 12:00,2`,
    );
    const file = Buffer.from(['Receipt,Branch,Date,Total', ...rows].join('\n'));
    const headers = { 'Content-Type': 'application/octet-stream' };
    const { id: uploadId } = await ok(post('/uploads?name=export.csv', file, { headers }));

    const refused = await post('', { uploadId });
    expect([refused.status, JSON.stringify(refused.data)]).toEqual([
      400,
      expect.stringContaining('live feed'),
    ]);
    const replacing = { uploadId, options: { replace: true } };
    const summary = { added: 2000, removed: 1, newBranches: ['سوق واقف'] };
    expect(await ok(post('/preview', replacing))).toMatchObject(summary);
    expect(await takings()).toBe(10);

    const run = await ended(post('', replacing));
    expect(run).toMatchObject({ state: 'finished', summary });
    expect(await takings()).toBe(4000);

    expect(await ended(post(`/${run.id}/undo`))).toMatchObject({ state: 'undone' });
    expect(await takings()).toBe(10);
    expect((await ok(company.phone.get('/company'))).branches).toMatchObject([{ name: 'Lusail' }]);
    expect(readdirSync(company.dataDir)).not.toContain('company.sqlite');
  });
});
