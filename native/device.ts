import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, Linking, Share } from 'react-native';

import type { Device } from '~/types/platform';

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageTag: () => getLocales()[0].languageTag,
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
  playSuccessHaptic() {
    // A device without a vibrator rejects, which must not fail the save that preceded the call.
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
