import { once } from 'node:events';
import { createServer } from 'node:http';
import { issueTicket } from '@salon/contract/counter';
import { pairDevice } from '@salon/contract/devices';
import { followLine } from '@salon/contract/follow-line';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startSalon } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { readPublicLine } from './public-line.ts';
import { LINES_TOPIC } from './store-line.ts';
import { createLineStreams, MAX_STREAMS } from './streams.ts';

const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });

test('streams share one read, are limited, fall back to polling, and end at shutdown', async () => {
  const salon = await startSalon();
  await makeStore(salon.deps, 'S01');
  const admin = await signInAdmin(salon);
  const { deviceKey } = await admin.call(pairDevice, { params: { code: 'S01' }, body: { name: 'Front' } });
  const issue = () => salon.as(deviceKey)(issueTicket);
  const follow = (streamingFetch = fetch) => {
    const phone = { lines: [], lost: false };
    const stop = followLine({
      api: salon.call,
      baseUrl: salon.url,
      fetch: streamingFetch,
      storeCode: 'S01',
      onLine: (line) => phone.lines.push(line),
      onLost: () => Object.assign(phone, { lost: true }),
    });
    onTestFinished(stop);
    return phone;
  };
  const allSee = (phones, waiting) =>
    eventually(() =>
      expect(phones.map(({ lines }) => lines.at(-1)?.waiting.length)).toEqual(phones.map(() => waiting)),
    );

  expect((await salon.request('GET', '/stores/NOWHERE/line/events')).status).toBe(404);
  const phones = Array.from({ length: 20 }, () => follow());
  await allSee(phones, 0);
  await issue();
  await allSee(phones, 1);
  expect(phones[0].lines.at(-1)).toEqual(await readPublicLine(salon.deps, 'S01'));
  // A read begins by asking the time.
  const reads = vi.spyOn(salon.clock, 'now');
  salon.deps.events.tellSelf([[LINES_TOPIC, 'S01']]);
  expect(reads).toHaveBeenCalledOnce();
  await Promise.all([issue(), issue(), issue()]);
  await allSee(phones, 4);

  const limited = createLineStreams(salon.deps, { ...MAX_STREAMS, phones: 1 });
  const small = createServer((_, response) =>
    limited
      .open('S01', response, { address: 'one' })
      .catch((error) => response.writeHead(503).end(error.code)),
  );
  await once(small.listen(0, '127.0.0.1'), 'listening');
  const openSmall = (init) => fetch(`http://127.0.0.1:${small.address().port}`, init);
  const only = await openSmall();
  expect(await (await openSmall()).text()).toBe('unavailable');
  const turnedAway = follow((_, init) => openSmall(init));
  await allSee([turnedAway], 4);
  await only.body.cancel();
  await eventually(async () => expect((await openSmall()).status).toBe(200));
  limited.close();
  small.close();

  const open = await fetch(`${salon.url}/api/v1/stores/S01/line/events`);
  expect(open.headers.get('content-type')).toContain('text/event-stream');
  await salon.stop();
  expect(await open.text()).toMatch(/^data: \{.*\}\n\n$/);
  await eventually(() => expect(phones.every(({ lost }) => lost)).toBe(true));
});
