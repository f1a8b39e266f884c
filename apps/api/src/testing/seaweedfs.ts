import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { vi } from 'vitest';
import type { S3Settings } from '../adapters/media/s3.ts';
import { scratchFolder } from './scratch.ts';

export const HAS_SEAWEEDFS = spawnSync('weed', ['version']).status === 0;

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** A real S3 server on loopback, with one private bucket. */
export async function startS3(): Promise<{ settings: S3Settings; stop(): Promise<void> }> {
  const folder = scratchFolder();
  const keys = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
  const config = join(folder.path, 's3.json');
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  writeFileSync(config, JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }));
  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(portFlags.length);
  const flags = {
    dir: folder.path,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 8,
    'volume.minFreeSpace': 0,
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
    ...Object.fromEntries(portFlags.map((flag, index) => [flag, ports[index]])),
  };
  const weed = spawn(
    'weed',
    ['server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)],
    { stdio: 'ignore' },
  );
  const exited = once(weed, 'exit');
  async function stop(): Promise<void> {
    weed.kill('SIGKILL');
    await exited;
    folder.remove();
  }

  const settings = {
    ...keys,
    bucket: 'salon',
    region: 'us-east-1',
    endpoint: `http://127.0.0.1:${ports[0]}`,
  };
  const client = new AwsClient({ ...settings, service: 's3', retries: 0 });
  const put = (path: string, body?: string): Promise<Response> =>
    client.fetch(`${settings.endpoint}/${path}`, { method: 'PUT', body });
  try {
    await vi.waitFor(
      async () => {
        await put(settings.bucket);
        if (!(await put(`${settings.bucket}/ready`, 'x'.repeat(4_096))).ok)
          throw new Error('SeaweedFS takes no uploads');
      },
      { timeout: 50_000, interval: 200 },
    );
  } catch (error) {
    await stop();
    throw error;
  }
  return { settings, stop };
}
