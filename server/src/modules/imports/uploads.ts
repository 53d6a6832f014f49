import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { DAY_MS, MAX_IMPORT_BYTES } from '@owner-dashboard/shared';
import { notFound } from '@/refusal';
import { fileTooLarge } from './reading/table';

const folderIn = (dataDir: string): string => join(dataDir, 'uploads');

async function sweep(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const stats = await stat(join(folder, name)).catch(() => null);
    // A file's age is on the computer's clock, whatever the company's reads.
    if (stats && Date.now() - stats.mtimeMs > DAY_MS) await rm(join(folder, name), { force: true });
  }
}

async function* limited(body: Readable): AsyncGenerator<Buffer> {
  let size = 0;
  // The connection has to outlive a refusal, to carry it.
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    if ((size += chunk.length) > MAX_IMPORT_BYTES) throw fileTooLarge();
    yield chunk;
  }
}

/** Streams a file to disk, clearing away those older than a day, and returns its id. */
export async function saveUpload(dataDir: string, name: string, body: Readable): Promise<string> {
  const [folder, id] = [folderIn(dataDir), randomUUID()];
  const path = join(folder, id);
  await mkdir(folder, { recursive: true });
  await sweep(folder);
  try {
    await pipeline(limited(body), createWriteStream(path));
    await writeFile(`${path}.name`, name);
  } catch (error) {
    await rm(path, { force: true });
    throw error;
  }
  return id;
}

/** `id` has been checked to be a UUID, so it cannot leave the folder. */
export async function findUpload(dataDir: string, id: string): Promise<{ path: string; name: string }> {
  const path = join(folderIn(dataDir), id);
  const name = await readFile(`${path}.name`, 'utf8').catch(() => null);
  if (name === null || !existsSync(path)) throw notFound('That file is no longer here; choose it again.');
  return { path, name };
}
