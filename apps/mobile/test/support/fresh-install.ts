// Each test starts as a new installation: no settings, no cache, online, and an empty server.
import { onlineManager } from '@tanstack/react-query';
import { queryClient } from '../../src/data/query-client';
import { fakeNotifications } from './fake-notifications';
import { network } from './network';
import { server } from './server';

jest.mock('../../src/data/device-store', () => {
  const { deviceStore } = jest.requireActual('../../src/data/device-store');
  const opened = [];
  return { opened, deviceStore: (name) => opened[opened.push(deviceStore(name)) - 1] };
});

// React takes a stack for each element that it makes, and Jest's are 100 calls deep.
Error.stackTraceLimit = 10;

beforeEach(async () => {
  jest.useRealTimers();
  queryClient.clear();
  onlineManager.setOnline(true);
  server.reset();
  network.reset();
  fakeNotifications.reset();
  for (const kept of jest.requireMock('../../src/data/device-store').opened)
    await kept.change((store) => store.delTables().delValues());
});

afterAll(() => {
  queryClient.clear();
  network.setReachable(false);
  server.end();
});
