import { createWidget } from 'expo-widgets';

import { addMonthsToMonth, getMonthOfDate, type Month } from '~/domain/dates';
import { toInstant, toLocalDate } from '~/domain/timeZones';
import { resolveLanguage } from '~/locales/language';
import type { WidgetDependencies } from '~/native/widget';
import type { Widget, WidgetSnapshot } from '~/types/widget';
import { IosWidget } from '~/widgets/IosWidget';
import { createWidgetContent, getWidgetPalette, WIDGET_NAME } from '~/widgets/widgetContent';

export function initializeWidget(dependencies: WidgetDependencies): Widget {
  const { clock } = dependencies;
  const widget = createWidget(WIDGET_NAME, IosWidget);
  const palettes = { light: getWidgetPalette('light'), dark: getWidgetPalette('dark') };

  /** Schedules one entry for now and one for the end of each snapshot's month. */
  async function write(snapshots: WidgetSnapshot[]) {
    const now = clock.now();
    const timeZone = clock.getTimeZone();
    const language = resolveLanguage(dependencies);
    const createEntry = (month: Month, instant: number) => ({
      date: new Date(instant),
      props: { content: createWidgetContent(snapshots, month, language), palettes },
    });
    const rolloverEntries = snapshots.map((snapshot) => {
      const month = addMonthsToMonth(snapshot.month, 1);
      return createEntry(month, toInstant({ date: `${month}-01`, time: '00:00' }, timeZone));
    });
    const currentMonth = getMonthOfDate(toLocalDate(now, timeZone));
    widget.updateTimeline([createEntry(currentMonth, now), ...rolloverEntries]);
  }

  // A widget added before the first sign-in has no timeline yet.
  if (dependencies.deviceStore.get('activeAccountId') === null) write([]);

  return { write, clear: () => write([]) };
}
