import type { Day } from '../contracts';
import type { Vocabulary } from './names/vocabulary';
import type { Asker, Previous } from './types';

export interface ReadingContext {
  today: Day;
  vocabulary: Vocabulary;
  asker: Asker;
  previous?: Previous;
  hasCompSet: boolean;
}
