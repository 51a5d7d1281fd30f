import type { GradedPhoto } from '@mls/core/contracts';
import { looksTheSame } from './model/fingerprint';
import type { Reading } from './model/reading';

/** One home's readings as its graded photos. A picture that appears twice counts once, where it first appears. */
export function withRepeatsMarked<Photo extends Reading & Pick<GradedPhoto, 'url'>>(photos: Photo[]) {
  const seen: string[] = [];
  return photos.map(({ fingerprint, ...photo }) => {
    if (fingerprint === null || photo.unusable) return photo;
    const isRepeat = seen.some((earlier) => looksTheSame(earlier, fingerprint));
    seen.push(fingerprint);
    return isRepeat ? { ...photo, room: null, condition: null, unusable: 'repeat' as const } : photo;
  });
}
