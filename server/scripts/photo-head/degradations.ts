import sharp from 'sharp';

/** Worse photography of the same room. A score should not move with any of them. */
export const DEGRADATIONS = {
  darkened: (bytes: Buffer) => sharp(bytes).modulate({ brightness: 0.55 }).jpeg({ quality: 90 }).toBuffer(),
  shrunk: (bytes: Buffer) =>
    sharp(bytes).resize(200, 200, { fit: 'inside' }).jpeg({ quality: 85 }).toBuffer(),
  recompressed: (bytes: Buffer) => sharp(bytes).jpeg({ quality: 25 }).toBuffer(),
};
