export type { ReadingContext } from './context';
export { screenCopy } from './fair-housing/screen-copy';
export { screenQuestion } from './fair-housing/screen-question';
export type { NameKind } from './names/spellings';
export { createVocabulary, type Name, resolveName, type Vocabulary } from './names/vocabulary';
export { readQuestion } from './read-question';
export type * from './types';
