import { InvalidArgumentError, Option } from 'commander';
import type { Storage } from '@/config/data-folder';

export const dataOption = (): Option =>
  new Option('--data <dir>', "the company's data folder").env('OWNER_DASHBOARD_DATA').default('data');

export const portOption = (): Option =>
  new Option('--port <number>', 'the port to listen on; 0 takes any free one')
    .env('OWNER_DASHBOARD_PORT')
    .default(3101)
    .argParser((text) => {
      if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
      throw new InvalidArgumentError('A port is a number from 0 to 65535.');
    });

/** A real company's storage: its `--data` folder, and PostgreSQL when DATABASE_URL is set. */
export const storageOf = ({ data }: { data: string }): Storage => ({
  dataDir: data,
  url: process.env.DATABASE_URL || undefined,
});
