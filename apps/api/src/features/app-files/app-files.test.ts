import { updateChain } from '@salon/contract/chain';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';

const salon = await salonForFile();
const get = (path) => fetch(salon.url + path);

test('the web app installs under the chain’s name, with icons whose address follows its look', async () => {
  const before = await (await get('/manifest.webmanifest')).json();
  await (await signInAdmin(salon)).call(updateChain, { body: { name: 'Snip "&" Go', accent: '#0055AA' } });
  const reply = await get('/manifest.webmanifest');
  expect(reply.headers.get('content-type')).toBe('application/manifest+json');
  const { name, icons } = await reply.json();
  expect(name).toBe('Snip "&" Go');
  expect(icons[0].src).not.toBe(before.icons[0].src);
  for (const { src, sizes } of icons) {
    const png = Buffer.from(await (await get(src)).arrayBuffer());
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('the association files name the chain’s phone apps, once it has any', async () => {
  const paths = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];
  for (const path of paths) expect((await get(path)).status).toBe(404);

  const print = Array(32).fill('AB').join(':');
  salon.deps.config.phoneApps = {
    appId: 'com.example.snip',
    appleTeamId: 'ABCDE12345',
    androidCertificates: [print],
  };
  const [apple, android] = await Promise.all(paths.map(async (path) => (await get(path)).json()));
  expect(apple.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.snip'], components: [{ '/': '/t/*' }, { '/': '/card' }] },
  ]);
  expect(android).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.snip',
        sha256_cert_fingerprints: [print],
      },
    },
  ]);
});
