import { type ColorScheme, THEME_COLORS } from '~/constants/colors';
import type { Month } from '~/domain/dates';
import { getTranslator, type Language } from '~/locales/i18n';
import type { WidgetSnapshot } from '~/types/widget';
import { createFormatter } from '~/utils/format';

/** The name that app.config.ts gives the widget on both platforms. */
export const WIDGET_NAME = 'MonthSummary';

const APP_NAME = 'Rendeu';

export interface WidgetFigure {
  value: string;
  label: string;
}

/** Finished text. It contains no null, which the iOS app group's storage rejects. */
export type WidgetContent = { title: string; accessibilityLabel: string } & (
  | { kind: 'message'; message: string }
  | { kind: 'summary'; receivable: WidgetFigure; hours: WidgetFigure; shifts: WidgetFigure }
);

export function getWidgetPalette(colorScheme: ColorScheme) {
  const { background, primaryText, text, textMuted } = THEME_COLORS[colorScheme];
  return { background, primaryText, text, textMuted };
}

export type WidgetPalette = ReturnType<typeof getWidgetPalette>;

/** `snapshots` is empty while signed out. Another month's figures are never shown for `month`. */
export function createWidgetContent(
  snapshots: readonly WidgetSnapshot[],
  month: Month,
  language: Language
): WidgetContent {
  const t = getTranslator(language);
  const snapshot = snapshots.find((candidate) => candidate.month === month);
  if (!snapshot) {
    const message = t(snapshots.length === 0 ? 'widget.signedOut' : 'widget.outdated');
    const accessibilityLabel = `${APP_NAME}: ${message}`;
    return { kind: 'message', title: APP_NAME, message, accessibilityLabel };
  }

  const formatter = createFormatter(language);
  const title = formatter.formatMonthName(month);
  const receivable = {
    value: formatter.formatCompactAmount(snapshot.receivableCents),
    label: t('widget.receivable'),
  };
  const hours = { value: `${formatter.formatNumber(snapshot.hours)} h`, label: t('widget.hours') };
  const shifts = {
    value: formatter.formatNumber(snapshot.shiftsDone),
    label: t('widget.shifts', { count: snapshot.shiftsDone }),
  };
  const accessibilityLabel =
    `${title}: ${hours.value} ${hours.label}, ${shifts.value} ${shifts.label}. ` +
    `${receivable.label}: ${receivable.value}`;
  return { kind: 'summary', title, receivable, hours, shifts, accessibilityLabel };
}
