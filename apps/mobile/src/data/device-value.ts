import { createListeners } from '@salon/toolkit/listeners';
import { useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { deviceStore } from './device-store';

const FORMAT_VERSION = 1;

export interface DeviceValue<T> {
  /** The initial value until `loaded` settles. */
  get: () => T;
  readonly loaded: Promise<void>;
  isLoaded: () => boolean;
  /** `next` receives what is stored now, whichever tab wrote it. Rejects when the device cannot save. */
  update: (next: (current: T) => T) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

/** One JSON value that is kept on the device. Call it once for each name, at a module's top level. */
export function deviceValue<T>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  initial: NoInfer<T>,
): DeviceValue<T> {
  const kept = deviceStore(name);
  const stored = v.pipe(v.string(), v.parseJson(), schema);
  const { subscribe, notify } = createListeners();
  let current = initial;
  let isLoaded = false;

  kept.store.addValueListener('json', (_store, _id, json) => {
    const parsed = v.safeParse(stored, json);
    current = parsed.success ? parsed.output : initial;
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
        if (before !== undefined && !v.is(stored, before)) store.setValue('unreadable', before);
        const json = JSON.stringify(next(current));
        v.parse(stored, json);
        store.setPartialValues({ version: FORMAT_VERSION, json });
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
