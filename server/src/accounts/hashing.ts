import { randomBytes, scrypt, type ScryptOptions, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

/** One of OWASP's scrypt settings, chosen for its modest memory: 32 MB a hash. */
const COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 2 ** 20 };
const KEY_BYTES = 32;

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);
const derive = (secret: string, salt: string) => deriveKey(secret.normalize('NFKC'), salt, KEY_BYTES, COST);

/** For what people type: passwords and emailed codes. */
export async function hashSecret(secret: string) {
  const salt = randomBytes(16).toString('hex');
  return `scrypt:${salt}:${(await derive(secret, salt)).toString('hex')}`;
}

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function matchesHash(secret: string, hash: string | null | undefined) {
  const [, salt = '', key] = hash?.split(':') ?? [];
  const derived = await derive(secret, salt);
  return key !== undefined && timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
