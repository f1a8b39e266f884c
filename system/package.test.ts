import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { spawnSalon } from '../apps/api/src/testing/salon-process.ts';
import { scratchFolder } from '../apps/api/src/testing/scratch.ts';
import { ROOT } from '../scripts/paths.ts';
import { runCommand } from '../scripts/run-command.ts';

// A git install builds everything again, so it is run only when asked for.
const SOURCES = (process.env.PACKAGE_SOURCES ?? 'tarball').split(',');

/** What a user's shell holds: none of npm's or the test runner's variables, and none of the checkout's programs. */
const OUTSIDE = {
  ...Object.fromEntries(
    Object.keys(process.env)
      .filter((name) => /^(npm_(package|lifecycle|command|config_local_prefix)|VITEST|NODE_ENV)/.test(name))
      .map((name) => [name, undefined]),
  ),
  PATH: process.env.PATH.split(':')
    .filter((folder) => !folder.includes('node_modules'))
    .join(':'),
};

async function specifierOf(source, folder) {
  if (source === 'git') return `git+${pathToFileURL(ROOT)}`;
  await runCommand(['npm', 'pack', '--pack-destination', folder]);
  return `./haircut-salon-booking-${(await import('../package.json')).version}.tgz`;
}

async function expectPages(url) {
  for (const page of ['/', '/console/', '/console/kiosk/']) {
    const html = await (await fetch(url + page)).text();
    const script = await fetch(new URL(/<script[^>]* src="([^"]+)"/.exec(html)[1], url));
    expect(script.headers.get('content-type')).toContain('javascript');
    expect((await script.text()).length).toBeGreaterThan(100);
  }
}

test.for(SOURCES)(
  `the package works when installed from %s, on Node ${process.versions.node}`,
  { timeout: 1_800_000 },
  async (source) => {
    const folder = scratchFolder();
    onTestFinished(folder.remove);
    const outside = { cwd: folder.path, env: OUTSIDE };
    writeFileSync(join(folder.path, 'package.json'), '{}');
    await runCommand(
      ['npm', 'install', '--prefer-offline', '--no-audit', await specifierOf(source, folder.path)],
      outside,
    );
    expect(await runCommand(['npx', '--no', '--', 'salon', '--help'], outside)).toContain('restore');
    expect(existsSync(join(folder.path, 'node_modules/haircut-salon-booking/apps/api/src'))).toBe(false);
    vi.stubEnv('SALON_PROGRAM', join(folder.path, 'node_modules/.bin/salon'));

    const demo = await spawnSalon(['demo', '--data', join(folder.path, 'demo')]);
    await expectPages(demo.url);
    expect((await demo.request('GET', '/stores')).json.stores.length).toBeGreaterThan(30);
    expect((await demo.request('GET', '/openapi.json')).json.paths).not.toEqual({});
    const { models } = (await demo.request('GET', '/cut-models')).json;
    expect((await fetch(new URL(models[0].imageUrl, demo.url))).headers.get('content-type')).toBe(
      'image/jpeg',
    );
    expect((await demo.stop()).status).toBe(0);

    const npx = spawn('npx', ['--no', '--', 'salon', 'demo', '--port', '0', '--data', 'demo'], {
      cwd: folder.path,
      env: { ...process.env, ...OUTSIDE },
    });
    for await (const [text] of on(npx.stdout, 'data', { close: ['end'] }))
      if (`${text}`.includes('Ready: ')) break;
    expect(npx.kill()).toBe(true);
    // The server shares this output, so it closes only once the server has stopped too.
    await once(npx, 'close');

    const serve = await spawnSalon(['serve', '--data', join(folder.path, 'real')], {
      SALON_TIME_ZONE: 'Asia/Tokyo',
    });
    await expectPages(serve.url);
    expect((await serve.request('GET', '/stores')).json).toEqual({ stores: [] });
    expect((await serve.request('GET', '/demo/inbox?to=a@b.example')).status).toBe(404);
    expect((await serve.stop()).status).toBe(0);
  },
);
