import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readAuditLog } from '@salon/contract/audit';
import {
  getCutModels,
  getManagedCutModels,
  updateCutModel,
  uploadCutModel,
} from '@salon/contract/cut-models';
import { MINUTE_MS } from '@salon/domain/time/duration';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { cutModelsPart } from '../../demo/cut-models/part.ts';
import { offeredModel, SMALL_PHOTO, uploadModel } from '../../testing/models.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';

const salon = await salonForFile();
const admin = await signInAdmin(salon);

const plain = (width, height, background = 'grey') =>
  sharp({ create: { width, height, channels: 4, background } });

const upload = async (name, body) => uploadModel(salon, await admin.renew(), name, body);
const offered = (id) => offeredModel(salon, id);
const open = (link) => fetch(new URL(link, salon.url));
const imageAt = async (link) => sharp(Buffer.from(await (await open(link)).arrayBuffer()));

describe('an upload', () => {
  test('that is repeated under its key adds one model', async () => {
    const input = { query: { name: 'twice.jpg', gender: 'male', length: 'long' }, file: SMALL_PHOTO };
    const send = (idempotencyKey) => admin.call(uploadCutModel, { ...input, idempotencyKey });
    const [first, repeat, other] = await Promise.all(['one', 'one', 'two'].map(send));
    expect(repeat.id).toBe(first.id);
    expect(other.id).not.toBe(first.id);
    expect((await admin.call(readAuditLog, { query: { search: 'twice.jpg' } })).entries).toHaveLength(2);
  });

  test('is stored as models/{id}.jpg: upright, scaled down and without EXIF', async () => {
    // Lying on its side, with the top of the scene (black) at the left.
    const sideways = await plain(2400, 1800, 'white')
      .composite([{ input: await plain(600, 1800, 'black').png().toBuffer(), left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'a name' }, IFD3: { GPSLatitude: '35/1 40/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { json } = await upload('IMG 1.JPG', sideways);

    expect(existsSync(join(salon.location.dataDir, 'media', 'models', `${json.id}.jpg`))).toBe(true);
    const image = await imageAt((await offered(json.id)).imageUrl);
    const { format, width, height, exif, orientation } = await image.metadata();
    expect({ format, width, height, exif, orientation }).toEqual({
      format: 'jpeg',
      width: 900,
      height: 1200,
    });
    const grey = await image.greyscale().raw().toBuffer();
    expect([grey[899], grey.at(-900)]).toEqual([0, 255]);
  });

  test.each(['png', 'webp', 'avif'] as const)('may be a %s, whose clear parts turn white', async (format) => {
    const { json } = await upload(`clear.${format}`, await plain(32, 32, '#0000')[format]().toBuffer());
    expect((await (await imageAt(json.imageUrl)).raw().toBuffer())[0]).toBe(255);
  });

  test('is refused by name when it is no image, or too large', async () => {
    const before = await admin.call(getManagedCutModels);
    const noise = await sharp({
      create: { width: 300, height: 300, channels: 3, background: 'grey', noise: { type: 'gaussian' } },
    })
      .jpeg()
      .toBuffer();
    const huge = Buffer.from(SMALL_PHOTO);
    huge.writeUInt32BE(0x2710_2710, huge.indexOf(Buffer.of(0xff, 0xc0)) + 5); // Its header now says 10,000 by 10,000.
    const cases = [
      ['メモ.jpg', Buffer.from('not a picture'), 400, 'not_an_image'],
      ['empty.png', Buffer.alloc(0), 400, 'not_an_image'],
      ['half.jpg', noise.subarray(0, noise.length / 2), 400, 'not_an_image'],
      [
        'logo.svg',
        Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
        400,
        'not_an_image',
      ],
      ['poster.jpg', huge, 413, 'too_many_pixels'],
      ['raw.jpg', Buffer.alloc(20 * 1024 * 1024 + 1), 413, 'too_many_bytes'],
    ];
    for (const [name, bytes, status, cause] of cases)
      expect(await upload(name, bytes)).toMatchObject({
        status,
        json: { error: { message: expect.stringContaining(name), details: { name, cause } } },
      });
    expect(await admin.call(getManagedCutModels)).toEqual(before);
  });
});

test('a model is changed, retired and brought back, and each step is audited', async () => {
  const { id } = (await upload('bob.jpg')).json;
  const change = (body) => admin.call(updateCutModel, { params: { id }, body });
  await change({ gender: 'other', length: 'long' });
  expect(await offered(id)).toEqual({
    id,
    gender: 'other',
    length: 'long',
    imageUrl: expect.any(String),
    copyUrl: expect.any(String),
  });
  await change({ active: false });
  expect(await offered(id)).toBeUndefined();
  expect((await admin.call(getManagedCutModels)).models).toContainEqual(
    expect.objectContaining({ id, active: false }),
  );
  await change({ active: true });
  expect(await offered(id)).toBeDefined();
  await expect(change({})).rejects.toMatchObject({ code: 'invalid_request' });

  const { entries } = await admin.call(readAuditLog, { query: { search: 'bob.jpg' } });
  expect(entries.map(({ actor, action }) => `${actor} ${action}`)).toEqual(
    ['update', 'retire', 'update', 'upload'].map((verb) => `${admin.email} cut_model.${verb}`),
  );
});

test('a link stays the same for half an hour, cannot be altered, and dies after an hour', async () => {
  const [{ id }, other] = [(await upload('a.jpg')).json, (await upload('b.jpg')).json];
  const link = (await offered(id)).imageUrl;
  expect((await open(link)).headers.get('cache-control')).toBe('public, max-age=3600, immutable');
  for (const altered of [
    link.replace(id, other.id),
    link.replace('expires=1', 'expires=2'),
    link.slice(0, -1),
  ])
    expect((await open(altered)).status).toBe(403);

  salon.clock.advance(29 * MINUTE_MS);
  expect((await offered(id)).imageUrl).toBe(link);
  salon.clock.advance(MINUTE_MS);
  expect((await offered(id)).imageUrl).not.toBe(link);
  salon.clock.advance(30 * MINUTE_MS - 1);
  expect((await open(link)).status).toBe(200);
  salon.clock.advance(1);
  expect((await open(link)).status).toBe(403);
});

test('the demo has a drawing for each length of each of two genders, and seeds each once', async () => {
  const before = (await salon.call(getCutModels)).models.map(({ id }) => id);
  await cutModelsPart.seed(salon.deps);
  await cutModelsPart.seed(salon.deps);
  const drawn = (await salon.call(getCutModels)).models.filter(({ id }) => !before.includes(id));
  expect(drawn).toHaveLength(16);
  for (const gender of ['female', 'male'])
    expect(new Set(drawn.filter((model) => model.gender === gender).map(({ length }) => length)).size).toBe(
      3,
    );
});
