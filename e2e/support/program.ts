import { rmSync } from 'node:fs';
import { setUpCompany } from '@test/client';
import { newFolder, startProgram } from './server';

export const NOW = '2027-01-06T13:00:00+03:00';

export const setupTokenOf = (program) => /#setup=(\S+)/.exec(program.output())[1];

/** Folders and `serve` processes that are cleared away after each test, however it ends. */
export function usePrograms() {
  const [folders, programs] = [[], []];
  afterEach(async () => {
    for (const program of programs.splice(0)) await program.stop('SIGKILL');
    for (const each of folders.splice(0)) rmSync(each, { recursive: true, force: true });
  });
  const folder = () => folders[folders.push(newFolder()) - 1];
  const serve = async ({ dataDir = folder(), flags = [], ...options } = {}) => {
    const program = await startProgram(['serve', '--now', NOW, ...flags], { dataDir, ...options });
    programs.push(program);
    return program;
  };
  const newCompany = async (options = {}) => {
    const program = await serve(options);
    return { ...program, ...(await setUpCompany(program.as, setupTokenOf(program))) };
  };
  return { folder, serve, newCompany };
}

/** A company's till, phone and Head Office, with the credentials they hold, calling another process. */
export const clientsOn = (program, company) => ({
  till: program.as({ Authorization: `Bearer ${company.integrationKey}` }),
  phone: program.as({
    'X-Company-Key': company.companyKey,
    Authorization: company.phone.defaults.headers.Authorization,
  }),
  office: program.as({ Cookie: company.cookie }),
});

export const BATCH_SIZE = 20;
/** In riyals. */
export const BATCH_TOTAL = 210;

/** The same sales whenever it is given the same number, spread over branches, days and two months. */
export const batchOf = (number) => ({
  sales: Array.from({ length: BATCH_SIZE }, (_, index) => ({
    id: `${number}-${index}`,
    branch: `Branch ${index % 3}`,
    at: new Date(Date.parse(NOW) - (1 + ((number * 7 + index * 31) % 140)) * 3_600_000).toISOString(),
    total: index + 1,
    payments: [{ method: index % 2 ? 'Card' : 'Cash', amount: index + 1 }],
  })),
});

/** Takings over seven days, which hold every sale of `batchOf`. */
export const weekOf = async (phone) =>
  (await phone.get('/dashboard', { params: { period: 'last7', scope: 'all' } })).data.takings;
