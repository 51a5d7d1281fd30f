import { type AddressKeys, addressKeys } from './street-line';

/** The street as a neighbor's line spells it: "O'Leary Ct" from "12 O'Leary Ct #4". */
export function streetIn(line: string) {
  const { streetKey } = addressKeys(line);
  const words = line
    .trim()
    .replace(/^\S+( 1\/2)?\s+/, '')
    .split(/\s+/);
  const beginnings = words.map((_, index) => words.slice(0, index + 1).join(' '));
  const street = beginnings.find((beginning) => addressKeys(`1 ${beginning}`).streetKey === streetKey);
  return (street ?? words.join(' ')).replace(/,$/, '');
}

/** The street line of a home that has no record. */
export const writeStreetLine = ({ houseNumber, unit }: AddressKeys, street: string) =>
  [houseNumber?.toUpperCase(), street, unit && `Unit ${unit.toUpperCase()}`].filter(Boolean).join(' ');
