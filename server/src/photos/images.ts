import { createHash } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import { AppError } from '../platform/errors';

/** Room for a 50-megapixel phone camera. */
const MAX_PIXELS = 64_000_000;
const FORMATS = new Set(['jpeg', 'png', 'webp', 'gif']);
const COPY_SIDE = 1280;
const COPY_QUALITY = 82;

/** The fault is in the file, so trying again cannot help. */
export class UnreadablePhoto extends AppError {
  constructor(message = 'The file is not a readable JPEG, PNG or WebP photo.') {
    super('invalid', message);
  }
}

export const digestOf = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** Decodes a photo, upright and on white, and passes it to `render`. */
export async function renderPhoto<Result>(bytes: Uint8Array, render: (photo: Sharp) => Promise<Result>) {
  try {
    // Cameras often write files that draw warnings and still show well.
    const photo = sharp(bytes, { failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await photo.metadata();
    if (!FORMATS.has(format)) throw new UnreadablePhoto();
    if (width * height > MAX_PIXELS)
      throw new UnreadablePhoto(`A photo can have at most ${MAX_PIXELS / 1e6} megapixels.`);
    return await render(photo.autoOrient().flatten({ background: 'white' }).toColorspace('srgb'));
  } catch (error) {
    throw error instanceof UnreadablePhoto ? error : new UnreadablePhoto();
  }
}

/** The form in which photos are kept: a modest JPEG with no metadata, so no location. */
export const toStoredJpeg = (bytes: Uint8Array) =>
  renderPhoto(bytes, (photo) =>
    photo
      .resize(COPY_SIDE, COPY_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: COPY_QUALITY })
      .toBuffer(),
  );
