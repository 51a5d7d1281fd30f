import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Room } from '@mls/core/contracts';
import Papa from 'papaparse';
import { z } from 'zod';
import { digestOf } from '../../src/photos/images';
import { expose, toSquare } from '../../src/photos/model/pixels';
import { DEGRADATIONS } from './degradations';

export type Embedding = number[];

export interface Photo {
  /** Null where the file's name gives no room that the product knows. */
  room: Room | null;
  embedding: Embedding;
  /** The same photo after each of the degradations, in their order. */
  degraded: Embedding[];
}

export interface Home {
  condition: number;
  /** Whether the photos come from a listing, rather than from a collection of damaged homes. */
  isListing: boolean;
  zip: string;
  photos: Photo[];
}

type Encode = (pixels: Float32Array) => Promise<Embedding>;

const Label = z.object({
  home: z.string(),
  condition: z.string().min(1).transform(Number).pipe(z.number().min(0).max(10)),
  price: z.string().optional(),
  zip: z.string().default(''),
});

const PHOTO_NAME = /^(.+)_([a-z]+)\d*\.(?:jpe?g|png|webp)$/;

async function embed(bytes: Buffer, encode: Encode, cache: string) {
  const pixels = expose(await toSquare(bytes));
  const file = join(cache, `${digestOf(new Uint8Array(pixels.buffer))}.json`);
  if (!existsSync(file)) await writeFile(file, JSON.stringify(await encode(pixels)));
  return z.array(z.number()).parse(JSON.parse(await readFile(file, 'utf8')));
}

async function readPhoto(
  path: string,
  room: string | undefined,
  encode: Encode,
  cache: string,
): Promise<Photo> {
  const bytes = await readFile(path);
  const degraded = Object.values(DEGRADATIONS).map(async (degrade) =>
    embed(await degrade(bytes), encode, cache),
  );
  return {
    room: Room.safeParse(room).data ?? null,
    degraded: await Promise.all(degraded),
    embedding: await embed(bytes, encode, cache),
  };
}

/** Reads `labels.csv` and the `<home>_<room>.jpg` files beside it. Embeddings are kept in `cache` between runs. */
export async function readHomes(folder: string, encode: Encode, cache: string) {
  await mkdir(cache, { recursive: true });
  const labels = z
    .array(Label)
    .parse(
      Papa.parse(await readFile(join(folder, 'labels.csv'), 'utf8'), { header: true, skipEmptyLines: true })
        .data,
    );
  const files = (await readdir(folder)).sort();
  const homes: Home[] = [];
  for (const { home, condition, price, zip } of labels) {
    const photos: Photo[] = [];
    for (const file of files) {
      const [, owner, room] = PHOTO_NAME.exec(file) ?? [];
      if (owner === home) photos.push(await readPhoto(join(folder, file), room, encode, cache));
    }
    if (photos.length === 0) throw new Error(`${folder} has no photo of home ${home}.`);
    homes.push({ condition, isListing: price !== '', zip, photos });
    if (homes.length % 25 === 0) console.error(`Embedded ${homes.length} of ${labels.length} homes`);
  }
  return homes;
}
