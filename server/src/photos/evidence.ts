import type { GradedPhoto, Listing } from '@mls/core/contracts';
import { UNREADABLE } from './model/reading';
import { DRAWINGS_PATH, type QueueEntry } from './queue';
import { withRepeatsMarked } from './repeats';

export type PhotoFacts = Pick<Listing, 'listingKey' | 'photoUrls' | 'conditionScore'>;

export const isDrawn = ({ photoUrls }: PhotoFacts) => photoUrls[0]?.startsWith(DRAWINGS_PATH) ?? false;

export const gradedPhotos = ({ urls, readings }: Pick<QueueEntry, 'urls' | 'readings'>): GradedPhoto[] =>
  withRepeatsMarked(
    urls.slice(0, readings.length).map((url, index) => ({ url, ...(readings[index] ?? UNREADABLE) })),
  );
