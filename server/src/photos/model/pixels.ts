import { renderPhoto } from '../images';

export const INPUT_SIDE = 224;

const LEVELS = 256;
/** Exposure is raised until this share of values lies below white… */
const WHITE_QUANTILE = 0.99;
/** …and midtones until the median is at least this bright. */
const MIDTONE = 0.55;
/** Limits that keep a nearly black photo from becoming noise. */
const LOWEST_WHITE = 0.2;
const LOWEST_GAMMA = 0.4;
/** About 3 in 100 listing photos are darker than this. */
const DARK_MEDIAN = 0.3;

/** The whole photo, squeezed square: a crop would lose the counters and fixtures at its sides. */
export const toSquare = (bytes: Uint8Array) =>
  renderPhoto(bytes, (photo) =>
    photo.resize(INPUT_SIDE, INPUT_SIDE, { fit: 'fill', kernel: 'cubic' }).raw().toBuffer(),
  );

/** A function from a quantile to the brightness there, from 0 to 1. */
function quantilesOf(square: Uint8Array) {
  const counts = new Uint32Array(LEVELS);
  for (const level of square) counts[level] = (counts[level] ?? 0) + 1;
  return (quantile: number) => {
    let below = 0;
    return counts.findIndex((count) => (below += count) > quantile * square.length) / (LEVELS - 1);
  };
}

export const isDark = (square: Uint8Array) => quantilesOf(square)(0.5) < DARK_MEDIAN;

/** Evens out exposure, so that a dark photo of a good kitchen is not read as a poor kitchen. */
export function expose(square: Uint8Array) {
  const levelAt = quantilesOf(square);
  const white = Math.max(levelAt(WHITE_QUANTILE), LOWEST_WHITE);
  const median = levelAt(0.5) / white;
  const gamma = median < MIDTONE ? Math.max(Math.log(MIDTONE) / Math.log(median), LOWEST_GAMMA) : 1;
  const curve = Array.from(
    { length: LEVELS },
    (_, level) => Math.min(level / (LEVELS - 1) / white, 1) ** gamma,
  );
  const pixels = new Float32Array(square.length);
  square.forEach((level, index) => (pixels[index] = curve[level] ?? 0));
  return pixels;
}
