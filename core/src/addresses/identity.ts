import { isSameTown } from './placing';
import type { AddressKeys } from './street-line';

export interface HomeIdentity extends AddressKeys {
  parcelNumber: string | null;
  zip: string | null;
  /** Tells towns apart where there are no ZIPs. */
  city?: string | null;
}

/** Null for what stands in for a parcel number that is not known yet: TBD, 000000, 999999. */
export function parcelKeyOf(parcelNumber: string | null) {
  const key = parcelNumber?.toLowerCase().replaceAll(/[^a-z\d]/g, '') ?? '';
  return /[1-8]/.test(key) ? key : null;
}

export const addressKeyOf = ({ houseNumber, streetKey, unit }: AddressKeys) =>
  houseNumber && streetKey ? `${houseNumber}|${streetKey}|${unit ?? ''}` : null;

/** One home is the same parcel and unit, or, where a parcel is unknown, the same address, unit and ZIP. */
export function isSameHome(a: HomeIdentity, b: HomeIdentity) {
  if (a.unit !== b.unit) return false;
  const [parcel, otherParcel] = [parcelKeyOf(a.parcelNumber), parcelKeyOf(b.parcelNumber)];
  if (parcel && otherParcel) return parcel === otherParcel;
  if (a.houseNumber !== b.houseNumber || a.streetKey !== b.streetKey || !addressKeyOf(a)) return false;
  return a.zip && b.zip ? a.zip === b.zip : isSameTown(a, b) !== false;
}

/** The first record of each home, in the order given. */
export function onePerHome<Record extends HomeIdentity>(records: Record[]) {
  const seen = new Map<string, Record[]>();
  return records.filter((record) => {
    const parcel = parcelKeyOf(record.parcelNumber);
    let isFirst = true;
    for (const key of [parcel && `${parcel}#${record.unit ?? ''}`, addressKeyOf(record)]) {
      if (!key) continue;
      const earlier = seen.get(key);
      if (earlier?.some((other) => isSameHome(other, record))) isFirst = false;
      if (earlier) earlier.push(record);
      else seen.set(key, [record]);
    }
    return isFirst;
  });
}
