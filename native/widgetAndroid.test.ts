import Storage from 'expo-sqlite/kv-store';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { initializeWidget } from '~/native/widget.android';
import { createTestAdapters } from '~/test/createTestAdapters';
import { listWidgetTexts, WIDGET_SNAPSHOTS } from '~/test/widgetTestData';

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    drawWidgetById: jest.fn(),
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 160 }],
  },
}));
jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    getItemSync: (key) => items.get(key) ?? null,
    setItemSync: (key, value) => items.set(key, value),
  };
});

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();

function getDrawnTrees() {
  return AndroidWidget.drawWidgetById.mock.lastCall[0];
}

function getDrawnText() {
  return listWidgetTexts(getDrawnTrees().light).join('|');
}

async function writeSnapshots() {
  const widget = initializeWidget(await createTestAdapters({ languageTag: 'pt-BR' }));
  await widget.write(WIDGET_SNAPSHOTS);
  return widget;
}

/** Starts a new process at `now`, as the launcher does for a periodic update. */
async function runHeadlessUpdate(now, width = 160) {
  initializeWidget(await createTestAdapters({ now }));
  const runTask = registerHeadlessTask.mock.lastCall[1]();
  await runTask({ widgetAction: 'WIDGET_UPDATE', widgetName: 'MonthSummary', widgetId: 1, width });
}

test('a write draws the small widget with the month, hours, shifts and receivable', async () => {
  await writeSnapshots();

  expect(getDrawnText()).toBe('Outubro|192,5 h|trabalhadas|16|plantões|A receber|R$ 33.524,20');
});

test('a wide widget leads with the receivable', async () => {
  await writeSnapshots();

  await runHeadlessUpdate('2026-10-22T12:00:00Z', 330);

  expect(getDrawnText()).toBe('October|Receivable|R$ 33,524.20|192.5 h|worked|16|shifts');
});

test('both themes are drawn, and a tap opens the app', async () => {
  await writeSnapshots();

  expect(getDrawnTrees()).toMatchObject({
    light: { props: { backgroundColor: '#ffffff', clickAction: 'OPEN_APP' } },
    dark: { props: { backgroundColor: '#121212', clickAction: 'OPEN_APP' } },
  });
});

test.each([
  ['2026-11-01T02:59:00Z', 'October|192.5 h|worked|16|shifts|Receivable|R$ 33,524.20'],
  ['2026-11-01T03:00:00Z', 'November|0 h|worked|0|shifts|Receivable|R$ 45,524.20'],
  ['2026-12-01T03:00:00Z', 'Rendeu|Open the app to see this month.'],
])('with the app closed, the update at %s shows %s', async (now, expectedText) => {
  await writeSnapshots();

  await runHeadlessUpdate(now);

  expect(getDrawnText()).toBe(expectedText);
});

test('clearing removes the stored figures and shows the signed-out message', async () => {
  const widget = await writeSnapshots();

  await widget.clear();

  expect(Storage.getItemSync('widgetSnapshots')).toBe('[]');
  expect(getDrawnText()).toBe('Rendeu|Entre no app para ver seus plantões aqui.');
});
