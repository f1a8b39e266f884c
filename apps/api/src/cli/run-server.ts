import type { OpenServer } from './open-server.ts';

const LOG_FLUSH_MS = 2_000;

function toldToStop(): Promise<unknown> {
  return new Promise((resolve) => {
    // A terminal and a wrapper such as npm may each send the signal, and the second must not cut the shutdown short.
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
    // npx passes its signal only to the shell between us, which dies of it.
    const parent = process.ppid;
    if (process.env.npm_command === 'exec')
      setInterval(() => process.ppid !== parent && resolve(null), 200).unref();
  });
}

/** Keeps the process serving until SIGTERM or SIGINT. */
export async function runServer({ url, log, stop }: OpenServer): Promise<void> {
  process.on('unhandledRejection', (err) => log.error({ err }, 'unhandled rejection'));
  const stopping = toldToStop();
  console.log(`Ready: ${url}`);
  await stopping;
  await stop();
  // Lines that a stalled reader never takes would keep the process alive.
  setTimeout(() => process.exit(), LOG_FLUSH_MS).unref();
}
