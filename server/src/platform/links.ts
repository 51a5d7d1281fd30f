import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { type Database, onlyRow } from './database';
import { AppError } from './errors';
import { secrets } from './schema';

/** The query string of a signed link. */
export const LinkSignature = z.object({
  expires: z.coerce.number().default(0),
  signature: z.string().default(''),
});

/** Links that open without a token until they expire, on any server. */
export class Links {
  private constructor(private readonly secret: string) {}

  static async open(db: Database) {
    const { value } = onlyRow(
      await db
        .insert(secrets)
        .values({ name: 'links', value: randomBytes(32).toString('hex') })
        .onConflictDoUpdate({ target: secrets.name, set: { name: 'links' } })
        .returning(),
    );
    return new Links(value);
  }

  sign(path: string, lifetimeSeconds: number) {
    const expires = Math.floor(Date.now() / 1000) + lifetimeSeconds;
    return `${path}?expires=${expires}&signature=${this.signatureOf(path, expires)}`;
  }

  verify(path: string, { expires, signature }: z.infer<typeof LinkSignature>) {
    const [given, right] = [Buffer.from(signature), Buffer.from(this.signatureOf(path, expires))];
    const isSigned = given.length === right.length && timingSafeEqual(given, right);
    if (!isSigned || expires * 1000 < Date.now())
      throw new AppError('notFound', 'That link is wrong or has expired.');
  }

  private signatureOf(path: string, expires: number) {
    return createHmac('sha256', this.secret).update(`${expires} ${path}`).digest('base64url');
  }
}
