import { getOwnDevice, listDevices, listEquipment, pairDevice, revokeDevice } from '@salon/contract/devices';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { write } from '../line/change-line.ts';
import { authenticateDevice } from './device-keys.ts';
import { describeDevice, devicesAt, equipmentOf } from './list-devices.ts';
import { pair } from './pairing.ts';
import { revoke } from './revoke.ts';

export const devicesFeature: Feature = {
  routes: [
    route(getOwnDevice, ({ deps, actor }) => describeDevice(deps.db, actor)),
    route(pairDevice, ({ deps, actor, params, body, idempotencyKey }) =>
      pair(deps, actor, params.code, body, idempotencyKey),
    ),
    route(revokeDevice, ({ deps, actor, params }) =>
      write(deps, params.code, (writing) => revoke(writing, actor, params.code, params.id)),
    ),
    route(listDevices, ({ deps, params }) => devicesAt(deps.db, params.code)),
    route(listEquipment, ({ deps, actor }) => equipmentOf(deps.db, actor)),
  ],
  authenticators: { device: authenticateDevice },
};
