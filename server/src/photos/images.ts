import sharp from 'sharp';

/** Room for a 50-megapixel phone camera. */
const MAX_PIXELS = 64_000_000;
const FORMATS = new Set(['jpeg', 'png', 'webp', 'gif']);
const COPY_SIDE = 1280;
const COPY_QUALITY = 82;

/** The fault is in the file, so trying again cannot help. */
export class UnreadablePhoto extends Error {}

/** Decodes a photo, upright and on white, and passes it to `render`. */
export async function renderPhoto<Result>(
  bytes: Uint8Array,
  render: (photo: sharp.Sharp) => Promise<Result>,
) {
  const unreadable = (cause?: unknown) =>
    new UnreadablePhoto('The file is not a readable JPEG, PNG or WebP photo.', { cause });
  try {
    // Cameras often write files that draw warnings and still show well.
    const photo = sharp(bytes, { failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await photo.metadata();
    if (!FORMATS.has(format)) throw unreadable();
    if (width * height > MAX_PIXELS)
      throw new UnreadablePhoto(`A photo can have at most ${MAX_PIXELS / 1e6} megapixels.`);
    return await render(photo.autoOrient().flatten({ background: 'white' }).toColorspace('srgb'));
  } catch (error) {
    throw error instanceof UnreadablePhoto ? error : unreadable(error);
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
