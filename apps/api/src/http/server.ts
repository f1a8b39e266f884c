import type { Deps, Stop } from '../runtime/deps.ts';
import type { Feature } from './feature.ts';
import { createListener } from './listener.ts';
import type { Port } from './port.ts';

/** Starts the features and answers requests. Stopping lets requests under way finish, and leaves the database open. */
export async function startServer(deps: Deps, features: readonly Feature[], port: Port): Promise<Stop> {
  const stops: Stop[] = [];
  for (const feature of features) if (feature.start) stops.push(await feature.start(deps));
  port.answerWith(createListener(deps, features));
  return async () => {
    await Promise.all([port.close(), ...stops.map((stop) => stop())]);
  };
}
