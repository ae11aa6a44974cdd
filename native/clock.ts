import { getCalendars } from 'expo-localization';

import type { Clock } from '~/types/platform';

export const clock: Clock = {
  now: () => Date.now(),
  // timeZone is null only in browsers.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
