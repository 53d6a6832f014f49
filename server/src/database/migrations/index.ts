import company from './001-company';
import access from './002-access';
import sales from './003-sales';
import imports from './004-imports';
import costsAndInbox from './005-costs-and-inbox';
import tiles from './006-tiles';
import assistant from './007-assistant';

/** A released migration never changes: add the next number. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  company,
  access,
  sales,
  imports,
  costsAndInbox,
  tiles,
  assistant,
];
