import type { GradedPhoto } from '@mls/core/contracts';

/** What the model makes of one image, whichever home it belongs to. */
export interface Reading extends Omit<GradedPhoto, 'url'> {
  /** Nearly the same for a resized or recompressed copy. Null if the image could not be read. */
  fingerprint: string | null;
}

export const UNGRADED: Reading = {
  room: null,
  condition: null,
  unusable: null,
  dark: false,
  fingerprint: null,
};

export const UNREADABLE: Reading = { ...UNGRADED, unusable: 'unreadable' };
