import type { Vocabulary } from '../concepts';
import { idioms } from './idioms';
import { periods } from './periods';
import { subjects } from './subjects';
import { talk } from './talk';

// A word also matches with و, an article, ب or ل before it, and with an owner after it. Hamza, ة and ى do not count.
export const arabic: readonly Vocabulary[] = [talk, subjects, idioms, periods];
