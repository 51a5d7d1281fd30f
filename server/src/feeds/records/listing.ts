import { INCOMING_FIELDS, type ListingUpdate } from '../../listings/store';
import { classify, type Skip, skip } from './classify';
import { readDates, readDays, readPrices } from './deal';
import { parseFlag, readAssociation, readFeatures, readSize } from './home';
import { type Party, readParties } from './parties';
import { readPlace } from './place';
import type { ListingRecord } from './record';
import { readRooms } from './rooms';

/** Longer text is no key or place name, and would not fit in an index. */
const LONGEST_NAME = 255;
const NOT_A_NUMBER = /^(#.*[!?]|nan|inf|none|totals?)$/i;
/** What a spreadsheet makes of a long number: 4.26E+08. */
const ROUNDED_NUMBER = /^\d(\.\d+)?E\+\d+$/i;

/** Listings that share one shape are several times faster to build and to store. */
const NOTHING_CARRIED = Object.fromEntries(INCOMING_FIELDS.map((field) => [field, undefined]));

export interface ReadListing {
  listing: ListingUpdate;
  parties: Party[];
}

/** The one way from a file's row or a feed's record to a listing. */
export function readListing(record: ListingRecord): ReadListing | Skip {
  const { ListingKey, ListingId, Media } = record.cells;
  const listingKey = ListingKey || ListingId;
  if (!listingKey || NOT_A_NUMBER.test(listingKey)) return skip('it has no MLS number');
  if (ROUNDED_NUMBER.test(listingKey)) return skip('a spreadsheet has rounded its MLS number');
  const kind = classify(record);
  if ('reason' in kind) return kind;

  const parties = readParties(record);
  const [listAgent, listOffice] = parties;
  const place = readPlace(record);
  const names = [
    listingKey,
    ListingId,
    record.cells.ParcelNumber,
    place.address,
    place.city,
    place.subdivision,
    ...parties.map(({ id, name }) => id ?? name),
  ];
  if (names.some((name) => name && name.length > LONGEST_NAME))
    return skip(`a number, name or address is over ${LONGEST_NAME} characters long`);

  const listing: ListingUpdate = Object.assign({ ...NOTHING_CARRIED }, kind, {
    listingKey,
    mlsNumber: ListingId || listingKey,
    parcelNumber: record.read('ParcelNumber', (text) => (ROUNDED_NUMBER.test(text) ? null : text)),
    remarks: record.read('PublicRemarks', (text) => text.replaceAll(/\r\n?/g, '\n')),
    photoUrls: Media === undefined ? undefined : (Media.match(/https?:\/\/[^\s|]*[^\s|,;]/g) ?? []),
    listAgentName: listAgent?.name,
    listOfficeName: listOffice?.name,
    displayListing: record.read('InternetEntireListingDisplayYN', parseFlag),
    displayAddress: record.read('InternetAddressDisplayYN', parseFlag),
    displayValuation: record.read('InternetAutomatedValuationDisplayYN', parseFlag),
  });
  Object.assign(
    listing,
    readPrices(record, kind.status),
    readDates(record, kind.status),
    readDays(record),
    place,
  );
  Object.assign(listing, readRooms(record), readSize(record), readFeatures(record), readAssociation(record));
  return { listing, parties };
}
