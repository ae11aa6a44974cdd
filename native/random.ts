import { getRandomValues, randomUUID } from 'expo-crypto';

import type { Random } from '~/types/platform';

export const random: Random = {
  createId: () => randomUUID(),
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
