import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import * as jsxRuntime from 'expo-widgets/bundle/jsx-runtime-stub';
import { runInNewContext } from 'node:vm';

import { initializeWidget } from '~/native/widget.ios';
import { createTestAdapters } from '~/test/createTestAdapters';
import { listWidgetTexts, WIDGET_SNAPSHOTS } from '~/test/widgetTestData';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

/** Evaluates the compiled layout with only the globals that the widget extension defines. */
function renderLayout(props, widgetFamily = 'systemSmall', colorScheme = 'light') {
  const layout = runInNewContext(`(${createWidget.mock.lastCall[1]})`, {
    ...modifiers,
    ...jsxRuntime,
    HStack: 'HStackView',
    VStack: 'VStackView',
    Spacer: 'SpacerView',
    Text: ({ children, ...textProps }) => ({ props: { ...textProps, text: children } }),
  });
  return layout(props, { widgetFamily, colorScheme });
}

function readTimeline() {
  return createWidget.mock.results.at(-1).value.updateTimeline.mock.lastCall[0];
}

async function writeSnapshots(languageTag = 'pt-BR') {
  const widget = initializeWidget(await createTestAdapters({ languageTag }));
  await widget.write(WIDGET_SNAPSHOTS);
  return widget;
}

test('the small widget shows the month, hours, shifts and receivable', async () => {
  await writeSnapshots();

  expect(listWidgetTexts(renderLayout(readTimeline()[0].props)).join('|')).toBe(
    'Outubro|192,5 h|trabalhadas|16|plantões|A receber|R$ 33.524,20'
  );
});

test('the medium widget leads with the receivable, in the app language', async () => {
  await writeSnapshots('en-US');

  expect(listWidgetTexts(renderLayout(readTimeline()[0].props, 'systemMedium')).join('|')).toBe(
    'October|Receivable|R$ 33,524.20|192.5 h|worked|16|shifts'
  );
});

test.each([
  ['light', '#ffffff'],
  ['dark', '#121212'],
])('the %s background is %s', async (colorScheme, color) => {
  await writeSnapshots();

  const root = renderLayout(readTimeline()[0].props, 'systemSmall', colorScheme);

  expect(root.props.modifiers).toContainEqual(modifiers.containerBackground(color, 'widget'));
});

test('the timeline changes at each local month start and ends with a prompt', async () => {
  await writeSnapshots('en-US');

  const entries = readTimeline().map(({ date, props }) => [
    date.toISOString(),
    listWidgetTexts(renderLayout(props)).slice(0, 2).join('|'),
  ]);

  expect(entries).toEqual([
    ['2026-10-21T17:42:00.000Z', 'October|192.5 h'],
    ['2026-11-01T03:00:00.000Z', 'November|0 h'],
    ['2026-12-01T03:00:00.000Z', 'Rendeu|Open the app to see this month.'],
  ]);
});

test('clearing leaves only the signed-out message', async () => {
  const widget = await writeSnapshots('en-US');

  await widget.clear();

  expect(readTimeline().map(({ props }) => listWidgetTexts(renderLayout(props)))).toEqual([
    ['Rendeu', 'Sign in to see your shifts here.'],
  ]);
});

test("WidgetKit's placeholder, which has no props, shows no text", async () => {
  await writeSnapshots();

  expect(listWidgetTexts(renderLayout({}))).toEqual([]);
});
