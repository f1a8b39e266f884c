import type { Config, CoreDeps } from '../runtime/deps.ts';
import type { Settings } from '../runtime/settings.ts';

/** The outside services. One that is not configured is null. */
export type Adapters = {};

export async function createAdapters(core: CoreDeps, config: Config, settings: Settings): Promise<Adapters> {
  return {};
}
