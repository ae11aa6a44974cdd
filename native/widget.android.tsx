import Storage from 'expo-sqlite/kv-store';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { getMonthOfDate } from '~/domain/dates';
import { toLocalDate } from '~/domain/timeZones';
import { resolveLanguage } from '~/locales/language';
import type { WidgetDependencies } from '~/native/widget';
import type { Widget, WidgetSnapshot } from '~/types/widget';
import { AndroidWidget } from '~/widgets/AndroidWidget';
import { createWidgetContent, getWidgetPalette, WIDGET_NAME } from '~/widgets/widgetContent';

const STORAGE_KEY = 'widgetSnapshots';

export function initializeWidget(dependencies: WidgetDependencies): Widget {
  const { clock } = dependencies;

  /** Selects the month at each call, so that the periodic update handles the end of a month. */
  function renderWidget({ width }: WidgetInfo) {
    const snapshots: WidgetSnapshot[] = JSON.parse(Storage.getItemSync(STORAGE_KEY) ?? '[]');
    const month = getMonthOfDate(toLocalDate(clock.now(), clock.getTimeZone()));
    const content = createWidgetContent(snapshots, month, resolveLanguage(dependencies));
    return {
      light: (
        <AndroidWidget content={content} palette={getWidgetPalette('light')} widthDp={width} />
      ),
      dark: <AndroidWidget content={content} palette={getWidgetPalette('dark')} widthDp={width} />,
    };
  }

  async function write(snapshots: WidgetSnapshot[]) {
    Storage.setItemSync(STORAGE_KEY, JSON.stringify(snapshots));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget });
  }

  registerWidgetTaskHandler(async (task) => task.renderWidget(renderWidget(task.widgetInfo)));

  return { write, clear: () => write([]) };
}
