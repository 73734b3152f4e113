import { callServer } from '@/platform/backend';
import { syncRegistration, usePushSettings, usePushSyncStatus } from './registration';

jest.mock('@/platform/backend', () => ({ callServer: jest.fn() }));

function syncWithToken(token) {
  return syncRegistration({ getToken: async () => token && { token, platform: 'ios' } });
}

function listServerCalls() {
  return callServer.mock.calls.map(([call, input]) => `${call.name} ${input.token}`);
}

beforeEach(() => {
  callServer.mockReset();
  usePushSettings.setState({ isEnabled: true, registeredToken: 'old' });
});

test('a rotated token replaces the registered one', async () => {
  await syncWithToken('new');
  expect(listServerCalls()).toEqual(['unregisterPushToken old', 'registerPushToken new']);
});

test('a revoked permission disables the setting and unregisters the token', async () => {
  await syncWithToken(null);
  expect(usePushSettings.getState()).toEqual({ isEnabled: false, registeredToken: null });
});

test('a failed request is reported', async () => {
  callServer.mockRejectedValueOnce(new Error('timeout'));
  await syncWithToken('old');
  expect(usePushSyncStatus.getState().hasFailed).toBe(true);
});

test('a failed unregistration is retried by the next sync', async () => {
  usePushSettings.setState({ isEnabled: false });
  callServer.mockRejectedValueOnce(new Error('timeout'));
  await syncWithToken('old');
  await syncWithToken('old');
  expect(listServerCalls()).toEqual(['unregisterPushToken old', 'unregisterPushToken old']);
});
