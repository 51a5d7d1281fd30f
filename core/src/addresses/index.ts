export { type AddressKeys, addressKeys } from './street-line';
export { DIRECTIONS, stateCode, STREET_SUFFIXES, UNIT_WORDS } from './vocabulary';
