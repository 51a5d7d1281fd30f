import { MAX_PHOTO_BYTES } from '@mls/core/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { Downloader } from '../../src/photos/download';
import { isPublicAddress } from '../../src/photos/public-address';
import { PhotoHost } from './photo-host';

const [feed, partner, unnamed] = await Promise.all([1, 2, 3].map(() => new PhotoHost().start()));
const downloader = new Downloader([feed.host, partner.host]);
const BYTES = Buffer.from('a photo');
const redirectTo = (location) => (_request, response) => response.writeHead(302, { location }).end();

afterAll(async () => {
  await downloader.close();
  for (const host of [feed, partner, unnamed]) host.stop();
});

describe('isPublicAddress', () => {
  it.each([
    '127.0.0.1',
    '0.0.0.0',
    '10.1.2.3',
    '172.31.0.1',
    '192.168.1.1',
    '169.254.1.1',
    '100.64.0.1',
    '224.0.0.1',
    '::',
    '::1',
    '::7f00:1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
    'fd00::1',
    'fe80::1',
  ])('is false for %s', (address) => expect(isPublicAddress(address)).toBe(false));

  it.each(['93.184.216.34', '172.32.0.1', '::ffff:93.184.216.34', '2606:2800:220:1::1'])(
    'is true for %s',
    (address) => expect(isPublicAddress(address)).toBe(true),
  );
});

describe('Downloader', () => {
  it('reaches a loopback host only if the operator named it', async () => {
    expect(await downloader.fetch(feed.serve(BYTES))).toEqual(BYTES);

    const url = unnamed.serve(BYTES);
    const spellings = ['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'].map((host) =>
      url.replace('127.0.0.1', host),
    );
    for (const refused of [...spellings, feed.serve(redirectTo(url))]) {
      await expect(downloader.fetch(refused)).rejects.toThrow('PHOTO_HOSTS');
    }
    expect(unnamed.requests).toEqual([]);
  });

  it("sends a feed's token to its own host, and not on to another", async () => {
    const url = feed.serve(redirectTo(partner.serve(BYTES)));
    expect(await downloader.fetch(url, { headers: { 'User-Agent': 'token' } })).toEqual(BYTES);
    expect(feed.requests.at(-1).headers['user-agent']).toBe('token');
    expect(partner.requests.at(-1).headers['user-agent']).toBe('mls-assistant');
  });

  it.each(['file:///photo.jpg', 'photo.jpg', ''])('refuses the address "%s"', async (url) => {
    await expect(downloader.fetch(url)).rejects.toThrow('must start with http');
  });

  it('stops at the size limit', async () => {
    await expect(downloader.fetch(feed.serve(Buffer.alloc(MAX_PHOTO_BYTES + 1)))).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });

  it('gives up on a photo that never finishes, or never stops redirecting', async () => {
    const stalled = feed.serve((_request, response) => response.write('a pho'));
    await expect(downloader.fetch(stalled, { timeoutMs: 200 })).rejects.toThrow('took too long');
    await expect(downloader.fetch(feed.serve(redirectTo('/loop'), '/loop'))).rejects.toThrow(
      'too many times',
    );
  });

  it('names the host and the status of a refusal, but not the signed URL', async () => {
    await expect(downloader.fetch(`${feed.serve()}?signature=secret`)).rejects.toMatchObject({
      message: `${feed.host} answered 404 for a photo.`,
    });
  });
});
