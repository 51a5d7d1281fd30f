export { writeMarketing } from './marketing';
export { writeReview } from './review';
export type { Evidence, Rivals } from './types';
