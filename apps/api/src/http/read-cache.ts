import { setTimeout } from 'node:timers/promises';
import { pathOf } from '@salon/contract/client';
import type { Endpoint } from '@salon/contract/endpoint';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { LRUCache } from 'lru-cache';
import { type ChangeWatch, watchChanges } from '../runtime/change-watch.ts';
import type { Deps } from '../runtime/deps.ts';
import { type PrebuiltReply, prebuild } from './prebuilt-reply.ts';
import type { CachedRead, ReadInput } from './route.ts';

const MAX_BYTES = 48 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1_500;
const MAX_AGE_MS = 10 * MINUTE_MS;
/** A reply that every tap outdates, such as all live waits, rests this many times as long as it took to build. */
const REST_FACTOR = 8;
const MAX_REST_MS = 200;

/** A request, parsed. */
interface Source {
  endpoint: Endpoint;
  read: CachedRead<Endpoint>;
  input: ReadInput<Endpoint>;
}

interface Entry {
  reply: PrebuiltReply;
  validUntilMs: number;
  /** By `performance.now()`. */
  restsUntilMs: number;
  isUnchanged(): boolean;
  source: Source;
}

export interface ReadCache {
  /** The current reply for a URL exactly as it was requested, if one is ready. */
  peek(url: string): PrebuiltReply | undefined;
  /** The next reply for a URL whose last is out of date, if all callers share it. For others, strangers take turns. */
  renew(url: string): Promise<PrebuiltReply> | undefined;
  load(url: string, source: Source): Promise<PrebuiltReply>;
}

export function createReadCache({ events, clock }: Deps): ReadCache {
  const watch: ChangeWatch = watchChanges(events);
  const entries = new LRUCache<string, Entry>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ reply }, url) =>
      ENTRY_OVERHEAD_BYTES + url.length + reply.plain.body.length + (reply.gzipped?.body.length ?? 0),
  });
  const building = new Map<string, { entry: Promise<Entry>; isUnchanged(): boolean }>();

  function current(url: string): Entry | undefined {
    // No entry lives long, so reading one need not keep it.
    const entry = entries.peek(url);
    return entry?.isUnchanged() && clock.now() < entry.validUntilMs ? entry : undefined;
  }

  async function build(key: string, source: Source): Promise<Entry> {
    // Callers share a read under way, unless it began before a write that they may have seen acknowledged.
    // Then they wait it out and share the next, so that a stream of writes never has several reads running at once.
    const earlier = building.get(key);
    if (earlier?.isUnchanged()) return earlier.entry;
    if (earlier) await earlier.entry.catch(() => {});
    const restMs = (entries.get(key)?.restsUntilMs ?? 0) - performance.now();
    if (restMs >= 1) await setTimeout(restMs);
    const later = building.get(key);
    if (later) return later.entry;
    const meanwhile = current(key);
    if (meanwhile) return meanwhile;

    const { read, input } = source;
    const isUnchanged = watch(read.dependsOn(input));
    const nowMs = clock.now();
    const startedMs = performance.now();
    const entry = read
      .read(input)
      .then(async (value) => {
        const validUntilMs = Math.min(
          nowMs + MAX_AGE_MS,
          read.validUntilMs?.(value, input, nowMs) ?? Infinity,
        );
        const json = JSON.stringify(value);
        const reply = await prebuild(json, read.sharedMaxAgeSeconds);
        const restsUntilMs = startedMs + Math.min(MAX_REST_MS, REST_FACTOR * (performance.now() - startedMs));
        const built = { reply, validUntilMs, restsUntilMs, isUnchanged, source };
        entries.set(key, built);
        return built;
      })
      .finally(() => building.delete(key));
    building.set(key, { entry, isUnchanged });
    return entry;
  }

  async function load(url: string, source: Source): Promise<PrebuiltReply> {
    // Spellings of one request (letter case, order, unknown parameters) share one read.
    const key = pathOf(source.endpoint, source.input);
    const entry = current(key) ?? (await build(key, source));
    if (url !== key) entries.set(url, entry);
    return entry.reply;
  }

  function renew(url: string): Promise<PrebuiltReply> | undefined {
    const source = entries.peek(url)?.source;
    if (!source || source.endpoint.params) return undefined;
    const reply = load(url, source);
    // After a failure the route reads it, and reports the cause.
    reply.catch(() => entries.delete(url));
    return reply;
  }

  return { peek: (url) => current(url)?.reply, renew, load };
}
