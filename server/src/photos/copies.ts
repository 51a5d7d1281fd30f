import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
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
    const url = `/photos/${digestOf(original)}.jpg`;
    const path = this.pathOf(url);
    if (existsSync(path)) {
      await utimes(path, new Date(), new Date());
    } else {
      const jpeg = await toStoredJpeg(original);
      const draft = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      await writeFile(draft, jpeg);
      await rename(draft, path);
    }
    return url;
  }

  async read(url: string) {
    return readFile(this.pathOf(url)).catch((error: unknown) => {
      if (codeOf(error) === 'ENOENT') return found<Buffer>(null, 'photo');
      throw error;
    });
  }

  async list() {
    const files = existsSync(this.folder) ? await readdir(this.folder, { recursive: true }) : [];
    return files.map((file) => `/photos/${basename(file)}`).filter(isCopy);
  }

  /** Removes a copy that was last stored before `time`, and returns whether it did. */
  async removeIfOlder(url: string, time: number) {
    const isOlder = (await stat(this.pathOf(url))).mtimeMs < time;
    if (isOlder) await rm(this.pathOf(url));
    return isOlder;
  }

  private pathOf(url: string) {
    const digest = found(COPY_URL.exec(url)?.[1], 'photo');
    return join(this.folder, digest.slice(0, 2), `${digest}.jpg`);
  }
}
