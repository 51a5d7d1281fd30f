import { eq } from 'drizzle-orm';
import { renderPhoto } from '../photos/images';
import type { Database } from '../platform/database';
import { logos } from './schema';

const LOGO_SIDE = 480;
const LOGO_QUALITY = 92;

export async function findLogo(db: Database, userId: string) {
  const { url, width, height } = logos;
  const [logo] = await db.select({ url, width, height }).from(logos).where(eq(logos.userId, userId));
  return logo ?? null;
}

export async function saveLogo(db: Database, userId: string, upload: Uint8Array) {
  const { data, info } = await renderPhoto(upload, (image) =>
    image
      .resize(LOGO_SIDE, LOGO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: LOGO_QUALITY, chromaSubsampling: '4:4:4' })
      .toBuffer({ resolveWithObject: true }),
  );
  const logo = {
    url: `data:image/jpeg;base64,${data.toString('base64')}`,
    width: info.width,
    height: info.height,
  };
  await db
    .insert(logos)
    .values({ userId, ...logo })
    .onConflictDoUpdate({ target: logos.userId, set: logo });
  return logo;
}

export async function removeLogo(db: Database, userId: string) {
  await db.delete(logos).where(eq(logos.userId, userId));
}
