/** The code that Node, SQLite and PostgreSQL each put on their errors; empty on any other. */
export const codeOf = (error: unknown): string => String((Object(error) as { code?: unknown }).code ?? '');

/** A full or failing disk. 53100 is PostgreSQL's word for it. */
export const isStorageFailure = (error: unknown): boolean =>
  /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR\w*|53100)$/.test(codeOf(error));
