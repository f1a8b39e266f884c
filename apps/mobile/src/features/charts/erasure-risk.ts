import * as v from 'valibot';
import { deviceValue } from '../../data/device-value';
import { askForLastingStorage } from '../../device/lasting-storage';

/** Whether the browser has promised to keep the charts, and whether the customer has heard that it has not. */
export const erasureRisk = deviceValue('chart-erasure', v.picklist(['none', 'untold', 'told']), 'none');

/** Asks at every save, since a browser that refused may agree once the app is installed. */
export async function requestLastingCharts(): Promise<void> {
  const lasting = await askForLastingStorage();
  if (lasting === (erasureRisk.get() === 'none')) return;
  await erasureRisk.update(() => (lasting ? 'none' : 'untold'));
}
