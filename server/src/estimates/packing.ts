import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { createGunzip, gzipSync } from 'node:zlib';
import type { PriceModel } from '@mls/core/estimate';

type Sale = PriceModel['sales'][number];

/** Gzipped JSON lines: the model, then each of its sales. */
export function packModel({ sales, ...fitted }: PriceModel) {
  const text = [fitted, ...sales].map((line) => JSON.stringify(line)).join('\n');
  // Newer versions of Node also end a line at these two.
  return gzipSync(text.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029'));
}

/** Reads a piece at a time, so that requests are served meanwhile. */
export async function unpackModel(packed: Uint8Array): Promise<PriceModel> {
  const lines: unknown[] = [];
  const input = Readable.from([packed]).pipe(createGunzip());
  for await (const line of createInterface({ input })) lines.push(JSON.parse(line));
  return { ...(lines[0] as Omit<PriceModel, 'sales'>), sales: lines.slice(1) as Sale[] };
}
