import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from './device-push';

function createResponse(data) {
  return { notification: { request: { identifier: 'remote', content: { data } } } };
}

function subscribeToMessages() {
  const listener = jest.fn();
  devicePush.onMessage(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

test('a refused prompt resolves to denied', async () => {
  expect(await devicePush.requestPermission()).toBe('denied');
});

test('there is no token without permission', async () => {
  expect(await devicePush.getToken()).toBeNull();
});

test('the token names its platform', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'abc' });
  expect(await devicePush.getToken()).toEqual({ token: 'abc', platform: Platform.OS });
});

test('a tap emits its link', () => {
  const { listener, emitResponse } = subscribeToMessages();
  emitResponse(createResponse({ link: '/bookings/b1' }));
  expect(listener.mock.calls).toEqual([['/bookings/b1']]);
});

test('the tap that launched the app emits its link', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse({ link: '/updates/u1' }),
  );
  expect(subscribeToMessages().listener.mock.calls).toEqual([['/updates/u1']]);
});

test.each([undefined, { link: 'https://example.com/updates/u1' }, { link: '/staff/people' }])(
  'a tap with the data %j is ignored',
  (data) => {
    const { listener, emitResponse } = subscribeToMessages();
    emitResponse(createResponse(data));
    expect(listener).not.toHaveBeenCalled();
  },
);
