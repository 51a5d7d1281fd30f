import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE } from '@mls/core/contracts';
import { AppError, codeOf, found } from '../platform/errors';
import { digestOf, toStoredJpeg } from './images';

/** A copy is named by its original's SHA-256, which no one can guess without having the photo. */
const COPY_URL = /^\/photos\/([0-9a-f]{64})\.jpg$/;

export const isCopy = (url: string) => COPY_URL.test(url);

export async function readPhotoFile(path: string) {
  if ((await stat(path)).size > MAX_PHOTO_BYTES) throw new AppError('tooLarge', PHOTO_TOO_LARGE);
  return readFile(path);
}

/** Listing photos that the server keeps and serves itself. */
export class Copies {
  constructor(private readonly folder: string) {}

  /** Returns the copy's URL, which is the same for the same image. */
  async store(original: Uint8Array) {
    const digest = digestOf(original);
    const path = this.pathOf(digest);
    if (!existsSync(path)) {
      const jpeg = await toStoredJpeg(original);
      const draft = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      await writeFile(draft, jpeg);
      await rename(draft, path);
    }
    return `/photos/${digest}.jpg`;
  }

  async read(url: string) {
    const digest = found(COPY_URL.exec(url)?.[1], 'photo');
    return readFile(this.pathOf(digest)).catch((error: unknown) => {
      if (codeOf(error) === 'ENOENT') return found<Buffer>(null, 'photo');
      throw error;
    });
  }

  private pathOf(digest: string) {
    return join(this.folder, digest.slice(0, 2), `${digest}.jpg`);
  }
}
