import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { getManagedCutModels } from '@salon/contract/cut-models';
import { listStores } from '@salon/contract/stores';
import { HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { checkMedia } from '../../adapters/media/media.ts';
import { s3Media } from '../../adapters/media/s3.ts';
import { offeredModel, uploadModel } from '../../testing/models.ts';
import { salonForFile, startSalon } from '../../testing/salon.ts';
import { scratchFolder } from '../../testing/scratch.ts';
import { HAS_SEAWEEDFS, startS3 } from '../../testing/seaweedfs.ts';
import { FAULTS, startServiceDouble } from '../../testing/service-double.ts';
import { signInAdmin } from '../../testing/sign-in.ts';

// A bucket judges links by the real time.
const salon = await salonForFile({ now: new Date().toISOString() });
const admin = await signInAdmin(salon);
const upload = (name) => uploadModel(salon, admin.token, name);
const offered = (id) => offeredModel(salon, id);
const open = (link) => fetch(new URL(link, salon.url));

test('with no bucket, a process with another data folder serves the image too', async () => {
  const folder = scratchFolder();
  const second = await startSalon({ beside: salon, config: { dataDir: folder.path } });
  onTestFinished(() => second.stop().then(folder.remove));
  await offeredModel(second, 'none yet');
  const { id, imageUrl } = (await upload('shared.jpg')).json;
  await expect.poll(() => offeredModel(second, id), { timeout: 10_000 }).toMatchObject({ imageUrl });
  const image = await fetch(second.url + imageUrl);
  expect(Buffer.from(await image.arrayBuffer())).toEqual(
    await readFile(join(salon.location.dataDir, 'media', 'models', `${id}.jpg`)),
  );
});

describe.skipIf(!HAS_SEAWEEDFS)('in S3', () => {
  let s3: Awaited<ReturnType<typeof startS3>>;
  // A new SeaweedFS holds an early upload for some 15 seconds, while it grows its volumes.
  const useBucket = (changes = {}, timeoutMs = 30_000) => {
    salon.deps.adapters.media = s3Media({ ...s3.settings, ...changes }, timeoutMs);
  };
  beforeAll(async () => {
    s3 = await startS3();
  });
  afterAll(() => s3.stop());

  test('an image is private, behind a link of one hour, and can be copied through the API', async () => {
    useBucket();
    await checkMedia(salon.deps.adapters.media);
    const { id } = (await upload('cloud.jpg')).json;
    const { imageUrl, copyUrl } = await offered(id);
    const unsigned = `${s3.settings.endpoint}/salon/models/${id}.jpg`;
    expect(imageUrl.split('?')[0]).toBe(unsigned);
    expect(new URL(imageUrl).searchParams.get('X-Amz-Expires')).toBe('3600');
    const direct = await open(imageUrl);
    expect([direct.status, direct.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
    expect(copyUrl).toMatch(/^\/api\//);
    expect(await (await open(copyUrl)).arrayBuffer()).toEqual(await direct.arrayBuffer());

    const { bucket, getJpeg } = salon.deps.adapters.media;
    expect((await open(unsigned)).status).toBe(403);
    expect(
      (await open(await bucket.signedUrl(`models/${id}.jpg`, Date.now() - HOUR_MS - MINUTE_MS, HOUR_MS)))
        .status,
    ).toBe(403);
    expect(await getJpeg('models/none.jpg')).toBeNull();
  });

  test('a wrong secret is an outage', async () => {
    useBucket({ secretAccessKey: 'wrong' });
    expect((await upload('denied.jpg')).status).toBe(503);
    await expect(checkMedia(salon.deps.adapters.media)).rejects.toThrow('HTTP 403');
  });

  test.each(FAULTS)(
    'when the bucket’s fault is %s, only images fail, and they come back unaided',
    async (fault) => {
      const broken = await startServiceDouble(() => [500]);
      broken.fault = fault;
      // One address, which leads to the bucket or to the broken server.
      let target = s3.settings.endpoint;
      const sockets = new Set<Socket>();
      const relay = createServer((socket) => {
        sockets.add(socket);
        pipeline(socket, connect(Number(new URL(target).port), '127.0.0.1'), socket, () => {});
      }).listen(0, '127.0.0.1');
      await once(relay, 'listening');
      const leadTo = async (url) => {
        target = url;
        for (const socket of sockets) socket.destroy();
        await setTimeout(50);
      };
      onTestFinished(() => Promise.all([leadTo(target), broken.stop(), once(relay.close(), 'close')]));
      useBucket({ endpoint: `http://127.0.0.1:${relay.address().port}` }, 2_000);
      const { id } = (await upload('before.jpg')).json;

      await leadTo(broken.url);
      const { copyUrl } = await offered(id);
      const [refused, image] = await Promise.all([
        upload('during.jpg'),
        open(copyUrl),
        salon.call(listStores),
      ]);
      expect([refused.json.error.code, image.status]).toEqual(['unavailable', 503]);
      expect((await admin.call(getManagedCutModels)).models.map(({ name }) => name)).not.toContain(
        'during.jpg',
      );

      await leadTo(s3.settings.endpoint);
      expect((await open(copyUrl)).status).toBe(200);
      expect((await upload('after.jpg')).status).toBe(200);
    },
  );
});
