import { Command } from 'commander';

// `withCompany(storageOf(flags), work)` from ./lifetime and ./options opens the company; throw a Refusal to exit 1.
export const importCommand = (): Command => new Command('import');
