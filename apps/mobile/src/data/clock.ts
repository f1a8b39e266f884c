import { MINUTE_MS } from '@salon/domain/time/duration';
import { createServerClock } from '@salon/frontend/server-clock';
import * as v from 'valibot';
import { deviceValue } from './device-value';
import { onForeground } from './online';
import { queryClient } from './query-client';

const savedOffset = deviceValue('clock-offset', v.number(), 0);

export const clockLoaded = savedOffset.loaded;

export const { serverNow, toServerTime, toDeviceTime, noteServerTime, onClockJump, useNow } =
  createServerClock({
    savedOffsetMs: () => savedOffset.get(),
    onWake: onForeground,
    onJump(offsetMs, driftMs) {
      savedOffset.update(() => offsetMs).catch(console.warn);
      if (driftMs > MINUTE_MS) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    },
  });
