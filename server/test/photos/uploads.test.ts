import { MAX_PHOTO_BYTES, MAX_SUBJECT_PHOTOS } from '@mls/core/contracts';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { useServer } from '../support/server';
import { floorPlan, kitchen } from './drawings';

const plain = (red, width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: { r: red, g: 0, b: 0 } } });

async function newSubject(server) {
  const agent = await server.agentWith();
  const conversation = `/conversations/${await agent.newConversation()}`;
  const path = `${conversation}/subjects/${encodeURIComponent('12 elm st/b')}/photos`;
  const upload = (bytes, client = agent) => {
    const form = new FormData();
    form.append('photo', new Blob([bytes]), 'photo');
    return client.post(path, form);
  };
  return { agent, conversation, path, upload };
}

describe('with the model', () => {
  const server = useServer({ PHOTO_SCORING: 'on', PHOTO_THREADS: '1' });

  it('grades each photo, and the home anew as photos come and go', async () => {
    await server.services.photos.grader.start();
    const { agent, conversation, path, upload } = await newSubject(server);
    for (const photo of [await kitchen('renovated'), await kitchen('worn', 1), await floorPlan()])
      await upload(photo);

    const { condition, photos } = (await agent.get(path)).body;
    expect(photos.map(({ room, unusable }) => room ?? unusable)).toEqual(['kitchen', 'kitchen', 'floorPlan']);
    expect(condition).toMatchObject({ raisedBy: [photos[0].url], loweredBy: [photos[1].url] });
    expect((await agent.delete(`${path}/${photos[1].id}`)).body.condition.score).toBe(photos[0].condition);
    expect((await agent.get(`${conversation}/subjects/another/photos`)).body.photos).toEqual([]);
  });
});

describe('without the model', () => {
  const server = useServer();

  it('keeps an upload ungraded, upright and without its location', async () => {
    const { upload } = await newSubject(server);
    const sideways = plain(9, 40, 20)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 14/1 0/1' } });
    const { body } = await upload(await sideways.jpeg().toBuffer());
    expect(body).toMatchObject({
      canGrade: false,
      condition: null,
      photos: [{ room: null, unusable: null }],
    });

    const stored = await sharp(await (await fetch(server.url + body.photos[0].url)).arrayBuffer()).metadata();
    expect([stored.width, stored.height, stored.exif]).toEqual([20, 40, undefined]);
  });

  it('is private, and goes with its conversation', async () => {
    const { agent, conversation, path, upload } = await newSubject(server);
    const bytes = await plain(1).png().toBuffer();
    const [{ id, url }] = (await upload(bytes)).body.photos;

    const stranger = await server.agentWith();
    const strangersOwn = `/conversations/${await stranger.newConversation()}${path.slice(conversation.length)}`;
    const attempts = [
      stranger.get(path),
      upload(bytes, stranger),
      stranger.delete(`${path}/${id}`),
      stranger.delete(`${strangersOwn}/${id}`),
      stranger.get(url.split('?')[0]),
    ];
    for (const { status } of await Promise.all(attempts)) expect(status).toBe(404);

    expect(await server.services.photos.read(url)).toBeInstanceOf(Buffer);
    await agent.delete(conversation);
    expect((await fetch(server.url + url)).status).toBe(404);
  });

  it('refuses what is not a photo, or is too large, and says why', async () => {
    const { agent, path, upload } = await newSubject(server);
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of ['', 'words', svg, (await kitchen('worn')).subarray(0, 300)]) {
      expect((await upload(bytes)).body).toEqual({
        code: 'invalid',
        message: expect.stringContaining('JPEG, PNG or WebP'),
      });
    }
    expect((await upload(Buffer.alloc(MAX_PHOTO_BYTES + 1))).body).toEqual({
      code: 'tooLarge',
      message: expect.stringContaining('20 MB'),
    });
    expect((await upload(await plain(1, 9000, 8000).jpeg().toBuffer())).body.message).toContain(
      '64 megapixels',
    );
    expect((await agent.post(path, {})).body.message).toContain('multipart');
    expect((await agent.get(path)).body.photos).toEqual([]);
  });

  it('takes 40 photos even when more arrive at once, and the same photo only once', async () => {
    const { agent, path, upload } = await newSubject(server);
    const files = await Promise.all(
      Array.from({ length: MAX_SUBJECT_PHOTOS + 3 }, (_, index) =>
        plain(0, 8 + index)
          .webp()
          .toBuffer(),
      ),
    );
    await upload(files[0]);
    const replies = await Promise.all(files.map((file) => upload(file)));
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(3);
    expect((await agent.get(path)).body.photos).toHaveLength(MAX_SUBJECT_PHOTOS);
  });
});
