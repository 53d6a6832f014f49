import { Command } from 'commander';
import { resetPassword } from '@/modules/access/office.service';
import { withCompany } from './lifetime';
import { dataOption, storageOf } from './options';

export const resetPasswordCommand = (): Command =>
  new Command('reset-password')
    .description('replace a forgotten Head Office password with a new one, and print it')
    .addOption(dataOption())
    .action(async (flags: { data: string }) => {
      const { email, password } = await withCompany(storageOf(flags), resetPassword);
      console.log(
        `Every browser is signed out of Head Office. Sign in with:\n  E-mail:    ${email}\n  Password:  ${password}`,
      );
    });
