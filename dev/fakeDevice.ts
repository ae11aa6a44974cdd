import { createStateStore } from '~/dev/stateStore';
import type { Device } from '~/types/platform';

export function createFakeDevice(languageTag: string) {
  const store = createStateStore('device', {
    languageTag,
    clipboardText: null as string | null,
    sharedText: null as string | null,
    settingsOpenCount: 0,
    hapticCount: 0,
  });
  const foregroundListeners = new Set<() => void>();

  const device: Device = {
    appVersion: '1.0.0',
    getLanguageTag: () => store.getState().languageTag,
    onForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    openSystemSettings: async () =>
      store.setState({ settingsOpenCount: store.getState().settingsOpenCount + 1 }),
    playSuccessHaptic: () => store.setState({ hapticCount: store.getState().hapticCount + 1 }),
    copyText: async (clipboardText) => store.setState({ clipboardText }),
    shareText: async (sharedText) => store.setState({ sharedText }),
  };

  return {
    ...store,
    ...device,
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
}
