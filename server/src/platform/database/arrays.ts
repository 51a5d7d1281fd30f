import pg from 'pg';

/** Dimensions, whether there are nulls, the type, the length and the first index. */
const HEADER_BYTES = 20;
const LENGTH_BYTES = 4;
const FLOAT_BYTES = 8;
const MOST_BYTES_A_CHARACTER = 3;
const NULL_LENGTH = -1;

/**
 * A `text[]` or `float8[]` parameter in PostgreSQL's binary form. Sent as text, a large one is slow
 * to escape, and the embedded database spends a third of an insert's time on parsing it.
 */
export function binaryArray(type: 'TEXT' | 'FLOAT8', values: (string | number | null)[]) {
  let size = HEADER_BYTES + LENGTH_BYTES * values.length;
  for (const value of values)
    size += typeof value === 'string' ? MOST_BYTES_A_CHARACTER * value.length : FLOAT_BYTES;
  const bytes = Buffer.allocUnsafe(size);
  let end = 0;
  for (const word of [1, 1, pg.types.builtins[type], values.length, 1]) end = bytes.writeInt32BE(word, end);

  for (const value of values) {
    const start = end + LENGTH_BYTES;
    if (value === null) end = start;
    else
      end = typeof value === 'string' ? start + bytes.write(value, start) : bytes.writeDoubleBE(value, start);
    bytes.writeInt32BE(value === null ? NULL_LENGTH : end - start, start - LENGTH_BYTES);
  }
  return bytes.subarray(0, end);
}
