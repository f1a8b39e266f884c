import type { Position } from '@salon/domain/stores/distance';
import * as Location from 'expo-location';

export type Located =
  { state: 'found'; position: Position } | { state: 'unasked' | 'denied' | 'unavailable' };

/** Where the customer is. Without `ask`, no permission dialog opens. */
export async function locate(ask: boolean): Promise<Located> {
  const { granted, status } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return { state: status === 'denied' ? 'denied' : 'unasked' };
  try {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
    return { state: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
  } catch {
    return { state: 'unavailable' };
  }
}
