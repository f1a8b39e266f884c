// Each test starts as a new installation: no settings, no cache, online, and a server that knows only its clock.
import { onlineManager } from '@tanstack/react-query';
import { queryClient } from '../../src/data/query-client';
import { fakeApi } from './fake-api';
import { fakeNotifications } from './fake-notifications';

jest.mock('../../src/data/device-store', () => {
  const { deviceStore } = jest.requireActual('../../src/data/device-store');
  const opened = [];
  return { opened, deviceStore: (name) => opened[opened.push(deviceStore(name)) - 1] };
});

beforeEach(async () => {
  jest.useRealTimers();
  queryClient.clear();
  onlineManager.setOnline(true);
  fakeApi.reset();
  fakeNotifications.reset();
  for (const kept of jest.requireMock('../../src/data/device-store').opened)
    await kept.change((store) => store.delTables().delValues());
});

afterAll(() => queryClient.clear());
