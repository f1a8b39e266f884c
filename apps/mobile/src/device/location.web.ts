import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import type { Located } from './location';

export async function locate(ask: boolean): Promise<Located> {
  if (!ask) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted') return { state: state === 'denied' ? 'denied' : 'unasked' };
  }
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ state: 'found', position: { lat: coords.latitude, lon: coords.longitude } }),
      (error) => resolve({ state: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { maximumAge: MINUTE_MS, timeout: 10 * SECOND_MS },
    ),
  );
}
