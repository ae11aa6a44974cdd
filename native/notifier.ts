import * as Notifications from 'expo-notifications';

import { getTranslator, resolveLanguage } from '~/locales/i18n';
import { device } from '~/native/device';
import { deviceStore } from '~/native/deviceStore';
import type { Notifier, ScheduledNotification } from '~/types/notifier';

const ACTIVITY_CHANNEL_ID = 'activity';
const REMINDER_CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Creates or renames Android's channels. It does nothing on iOS. */
async function saveChannels() {
  const t = getTranslator(resolveLanguage({ device, deviceStore }));
  await Notifications.setNotificationChannelAsync(ACTIVITY_CHANNEL_ID, {
    name: t('detection.notifications.channels.activity'),
    importance: Notifications.AndroidImportance.LOW,
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: t('detection.notifications.channels.reminders'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function hasPermission() {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function writeSchedule(notifications: ScheduledNotification[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (!(await hasPermission())) return;
  await saveChannels();
  for (const { id, title, body, deliverAt, path } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: deliverAt,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  }
}

let pendingWrite: Promise<unknown> = Promise.resolve();

/** Runs one write at a time, so that an older schedule never outlives a newer one. */
function enqueueWrite(write: () => Promise<void>): Promise<void> {
  const result = pendingWrite.then(write);
  pendingWrite = result.catch(() => {});
  return result;
}

export const notifier: Notifier = {
  hasPermission,

  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await saveChannels();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  notify: (title, body) =>
    enqueueWrite(async () => {
      if (!(await hasPermission())) return;
      await saveChannels();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: false, interruptionLevel: 'passive' },
        trigger: { channelId: ACTIVITY_CHANNEL_ID },
      });
    }),

  replaceScheduled: (notifications) => enqueueWrite(() => writeSchedule(notifications)),

  clearAll: () =>
    enqueueWrite(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    // The tap that launched the app came before the subscription.
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
