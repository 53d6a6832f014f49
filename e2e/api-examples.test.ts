import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { serveCompany } from './support/server';

test('every curl example in docs/api.md is stored, and is safe to send again', async () => {
  const manual = readFileSync(join(__dirname, '../docs/api.md'), 'utf8');
  const examples = [...manual.matchAll(/```sh\n(curl [^]*?)```/g)].map(([, command]) => command);
  const company = await serveCompany();
  try {
    const env = {
      PATH: process.env.PATH,
      URL: company.url,
      KEY: company.integrationKey,
      CA: join(company.dataDir, 'local-certificate.pem'),
    };
    const run = (command) =>
      JSON.parse(execFileSync('sh', ['-c', command], { env, encoding: 'utf8', stdio: 'pipe' }));
    expect(examples.map(run)).toEqual([1, 2, 3].map((added) => ({ added, updated: 0, unchanged: 0 })));
    expect(examples.map(run)).toEqual([1, 2, 3].map((unchanged) => ({ added: 0, updated: 0, unchanged })));
  } finally {
    await company.remove();
  }
});
