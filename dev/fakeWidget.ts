import { createStateStore } from '~/dev/stateStore';
import type { StateStorage } from '~/dev/stateStore';
import type { Widget, WidgetSnapshot } from '~/types/widget';

export function createFakeWidget(storage?: StateStorage) {
  const store = createStateStore('widget', { snapshots: [] as WidgetSnapshot[] }, storage);
  const widget: Widget = {
    write: async (snapshots) => store.setState({ snapshots }),
    clear: async () => store.setState({ snapshots: [] }),
  };
  return { ...store, ...widget };
}
