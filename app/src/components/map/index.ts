export { HomeMap } from './HomeMap';
export { HomePin, Pin } from './Pin';
export type { MapPin, PinKind } from './types';
