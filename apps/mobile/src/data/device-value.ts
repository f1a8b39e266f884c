import { createListeners } from '@salon/toolkit/listeners';
import { useSyncExternalStore } from 'react';
import type { Store } from 'tinybase/store';
import * as v from 'valibot';
import { deviceStore } from './device-store';

/** Takes the JSON of one version of a value to the next. The first takes version 1 to 2. */
// biome-ignore lint/suspicious/noExplicitAny: each migration states the shape that it takes
export type Migration = (stored: any) => unknown;

export interface DeviceValue<T> {
  /** The initial value until `loaded` settles. */
  get: () => T;
  readonly loaded: Promise<void>;
  isLoaded: () => boolean;
  /** `next` receives what is stored now, whichever tab wrote it. Rejects when the device cannot save. */
  update: (next: (current: T) => T) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

/**
 * One JSON value that is kept on the device. Call it once for each name, at a module's top level.
 * Once it is released, a change to `schema` that would refuse a stored value needs one more migration.
 */
export function deviceValue<T>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  initial: NoInfer<T>,
  migrations: readonly Migration[] = [],
): DeviceValue<T> {
  const kept = deviceStore(name);
  const latestVersion = migrations.length + 1;
  const { subscribe, notify } = createListeners();
  let current = initial;
  let isLoaded = false;

  function read(store: Store): { value: T } | undefined {
    const { version, json } = store.getValues();
    if (typeof version !== 'number' || version > latestVersion) return undefined;
    try {
      const stored: unknown = JSON.parse(String(json));
      return {
        value: v.parse(
          schema,
          migrations.slice(version - 1).reduce((old, step) => step(old), stored),
        ),
      };
    } catch {
      return undefined;
    }
  }

  kept.store.addValuesListener((store) => {
    current = (read(store) ?? { value: initial }).value;
    notify();
  });

  return {
    get: () => current,
    loaded: kept.loaded.then(() => {
      isLoaded = true;
      notify();
    }),
    isLoaded: () => isLoaded,
    update: (next) =>
      kept.change((store) => {
        const before = store.getValue('json');
        // What this release cannot read is set aside, never overwritten.
        if (before !== undefined && !read(store)) store.setValue('unreadable', before);
        const json = JSON.stringify(next(current));
        v.parse(schema, JSON.parse(json));
        store.setPartialValues({ version: latestVersion, json });
      }),
    subscribe,
  };
}

export function useDeviceValue<T>(value: DeviceValue<T>): T {
  return useSyncExternalStore(value.subscribe, value.get);
}

export function useIsLoaded<T>(value: DeviceValue<T>): boolean {
  return useSyncExternalStore(value.subscribe, value.isLoaded);
}
