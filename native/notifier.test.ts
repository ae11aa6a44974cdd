import * as Notifications from 'expo-notifications';

import { notifier } from '~/native/notifier';

jest.mock('~/native/device', () => ({ device: { getLanguageTag: () => 'pt-BR' } }));
jest.mock('~/native/deviceStore', () => ({ deviceStore: { get: () => null } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildNotification = (id) => ({ id, title: 'T', body: 'B', deliverAt: 1000, path: '/review' });
const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

let requests;

beforeEach(() => {
  jest.resetAllMocks();
  requests = [];
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.scheduleNotificationAsync.mockImplementation(async (item) => requests.push(item));
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    requests = [];
  });
});

test('the channels exist before the permission is requested', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length === 2,
  }));

  expect(await notifier.requestPermission()).toBe(true);
});

test('notify posts at once, without sound, on the low-importance channel', async () => {
  await notifier.notify('T', 'B');

  expect(requests).toEqual([
    {
      content: { title: 'T', body: 'B', sound: false, interruptionLevel: 'passive' },
      trigger: { channelId: 'activity' },
    },
  ]);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('activity', {
    name: 'Chegadas e saídas',
    importance: 4,
  });
});

test('without permission nothing is posted or scheduled', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await notifier.replaceScheduled([buildNotification('a')]);
  await notifier.notify('T', 'B');

  expect(requests).toEqual([]);
});

test('replaceScheduled keys each notification by id and stores its path', async () => {
  await notifier.replaceScheduled([buildNotification('a')]);

  expect(requests).toEqual([
    {
      identifier: 'a',
      content: { title: 'T', body: 'B', data: { path: '/review' } },
      trigger: { type: 'date', date: 1000, channelId: 'reminders' },
    },
  ]);
});

test('of two overlapping schedules, only the later one remains', async () => {
  await Promise.all([
    notifier.replaceScheduled([buildNotification('a'), buildNotification('b')]),
    notifier.replaceScheduled([buildNotification('c')]),
  ]);

  expect(requests.map((request) => request.identifier)).toEqual(['c']);
});

test('clearAll still runs after a failed write', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('unavailable'));
  await expect(notifier.notify('T', 'B')).rejects.toThrow('unavailable');

  await notifier.clearAll();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('onOpen reports the launching tap and later taps that carry a path', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ path: '/owed' }));
  const listener = jest.fn();

  notifier.onOpen(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(buildResponse({}));
  handleResponse(buildResponse({ path: '/review' }));

  expect(listener.mock.calls).toEqual([['/owed'], ['/review']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
