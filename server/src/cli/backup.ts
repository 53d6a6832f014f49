import { resolve } from 'node:path';
import { Command } from 'commander';
import { refuseEmptyFolder } from '@/config/data-folder';
import { backUp } from '@/database/backup';
import { sqliteFileIn } from '@/database/database';
import { NOT_BACKED_UP } from '@/modules/access/access.tables';
import { invalid } from '@/refusal';
import { dataOption, storageOf } from './options';

export const backupCommand = (): Command =>
  new Command('backup')
    .description('copy the embedded database, without phones or sessions, even while the server runs')
    .argument('<file>', 'the new file to write')
    .addOption(dataOption())
    .action((file: string, flags: { data: string }) => {
      const storage = storageOf(flags);
      if (storage.url) {
        const exclusions = NOT_BACKED_UP.map((table) => `--exclude-table-data=${table}`).join(' ');
        throw invalid(
          `DATABASE_URL is set, and PostgreSQL is backed up with its own tool: pg_dump ${exclusions}`,
        );
      }
      refuseEmptyFolder(storage);
      backUp(sqliteFileIn(storage.dataDir), resolve(file), NOT_BACKED_UP);
      console.log(
        `Backed up to ${resolve(file)}. To restore, copy it into an empty data folder as company.sqlite.`,
      );
    });
