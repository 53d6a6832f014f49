import type { Vocabulary } from '../concepts';
import { idioms } from './idioms';
import { periods } from './periods';
import { subjects } from './subjects';
import { talk } from './talk';

export const english: readonly Vocabulary[] = [talk, subjects, idioms, periods];
