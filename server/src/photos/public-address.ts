import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { AppError } from '../platform/errors';

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** False for loopback, private, link-local and every other special range, however the address is written. */
export function isPublicAddress(text: string) {
  const address = ipaddr.process(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

export const notPublic = (host: string) =>
  new AppError('invalid', `${host} is a private address. To fetch photos from it, name it in PHOTO_HOSTS.`);

/** Checks the very addresses that will be connected to, so a name cannot change its answer in between. */
export const lookUpPublic: LookupFunction = (host, options, answer) => {
  lookup(host, options, (error, found, family) => {
    if (error) {
      answer(error, []);
      return;
    }
    const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
    answer(addresses.every(isPublicAddress) ? null : notPublic(host), found, family);
  });
};
