import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const SERVER_FOLDER = dirname(createRequire(import.meta.url).resolve('@mls/server/package.json'));

/** A file that ships with the server, found alike from the source, the bundle and an installed package. */
export const shippedPath = (...parts: string[]) => join(SERVER_FOLDER, ...parts);

/** The bundle of `<name>.worker.ts`. */
export const workerPath = (name: string) => shippedPath('dist', `${name}.worker.js`);
