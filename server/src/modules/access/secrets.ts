import { createHash, randomBytes } from 'node:crypto';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 10;

/** 256 random bits: a key, a token or a set-up link. */
export const newSecret = (): string => randomBytes(32).toString('base64url');

/** How a random secret is stored and looked up. It cannot be guessed, so a fast hash is enough. */
export const digestOf = (secret: string): string => createHash('sha256').update(secret).digest('hex');

/** How a PIN or a password, which a person chose, is stored. */
export const hashChosen = (chosen: string): Promise<string> => bcrypt.hash(chosen, BCRYPT_COST);

export const matchesChosen = (chosen: string, hash: string): Promise<boolean> => bcrypt.compare(chosen, hash);
