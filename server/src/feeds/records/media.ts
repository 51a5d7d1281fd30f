import { squash } from './header-names';
import type { Cells, MEDIA_HEADERS } from './headers';
import { parseFlag } from './home';
import { cleanCell } from './values';

export type MediaCells = Cells<typeof MEDIA_HEADERS> & {
  MediaKey?: string;
  MediaModificationTimestamp?: string;
};

const PHOTO_CATEGORIES = ['', 'photo', 'image', 'propertyphoto'];
const RESTRICTED = /private|only/i;

/** A listing's unrestricted photos, lead photo first. Media also holds documents, floor plans and tours. */
export function photosAmong(media: MediaCells[]) {
  const place = ({ PreferredPhotoYN = '', Order }: MediaCells) =>
    parseFlag(PreferredPhotoYN) ? -1 : Number(Order || Number.MAX_SAFE_INTEGER);
  return media
    .filter(({ MediaCategory = '' }) => PHOTO_CATEGORIES.includes(squash(MediaCategory)))
    .filter(
      ({ Permission = '', ResourceName }) =>
        !RESTRICTED.test(Permission) && squash(ResourceName || 'Property') === 'property',
    )
    .filter((photo): photo is MediaCells & { MediaURL: string } => /^https?:\/\//i.test(photo.MediaURL ?? ''))
    .sort((a, b) => place(a) - place(b));
}

export type Json = Record<string, unknown>;

export const isJsonObject = (value: unknown): value is Json =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A value from JSON or a workbook, as a cell of text would hold it. */
export function asText(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (Array.isArray(value)) return value.map(asText).filter(Boolean).join(', ');
  if (typeof value === 'string') return cleanCell(value);
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : '';
}

/** A RESO JSON record as the cells of a file. */
export const cellsOf = (record: Json): Record<string, string> =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, asText(value)]));

export const photosOf = ({ Media }: Json) =>
  photosAmong(Array.isArray(Media) ? Media.filter(isJsonObject).map(cellsOf) : []);
