import sharp from 'sharp';
import { INPUT_SIDE } from './pixels';

const GRID = 12;
/** Of 144 bits. Copies of one photo differ in a few; two shots of one room differ in dozens. */
const MOST_DIFFERING_BITS = 14;

/** A difference hash: one bit for each cell of a coarse grid, set where the cell to its right is brighter. */
export async function fingerprintOf(square: Uint8Array) {
  const cells = await sharp(square, { raw: { width: INPUT_SIDE, height: INPUT_SIDE, channels: 3 } })
    .grayscale()
    .resize(GRID + 1, GRID, { fit: 'fill' })
    .raw()
    .toBuffer();
  const bits = Array.from({ length: GRID * GRID }, (_, bit) => {
    const cell = bit + Math.floor(bit / GRID);
    return Number(cells.readUInt8(cell + 1) > cells.readUInt8(cell));
  });
  return BigInt(`0b${bits.join('')}`).toString(16);
}

export function looksTheSame(first: string, second: string) {
  const differences = (BigInt(`0x${first}`) ^ BigInt(`0x${second}`)).toString(2);
  return differences.replaceAll('0', '').length <= MOST_DIFFERING_BITS;
}
