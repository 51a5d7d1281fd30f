import { capitalize } from '../format';
import { type AddressKeys, addressKeys } from './street-line';

/** The street as a neighbor's line spells it: "O'Leary Ct" from "12 O'Leary Ct #4". */
function streetIn(line: string, streetKey: string) {
  const words = line.trim().split(/\s+/).slice(1);
  return words
    .map((_, index) => words.slice(0, index + 1).join(' '))
    .find((street) => addressKeys(`1 ${street}`).streetKey === streetKey)
    ?.replace(/,$/, '');
}

/** The street line of a home that has no record, spelled like its neighbor's where it has one. */
export function writeStreetLine(home: AddressKeys & { streetKey: string }, neighborLine?: string | null) {
  const street =
    streetIn(neighborLine ?? '', home.streetKey) ?? home.streetKey.split(' ').map(capitalize).join(' ');
  const unit = home.unit && `Unit ${home.unit.toUpperCase()}`;
  return [home.houseNumber?.toUpperCase(), street, unit].filter(Boolean).join(' ');
}
