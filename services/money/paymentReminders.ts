import { addDaysToDate } from '~/domain/dates';
import type { Receivables } from '~/domain/ledger/receivables';
import { toInstant } from '~/domain/timeZones';
import { getTranslator, type Language } from '~/locales/i18n';
import type { DatabaseContext } from '~/services/databaseContext';
import type { ScheduledNotification } from '~/types/notifier';
import { createFormatter } from '~/utils/format';

/** iOS keeps only 64 pending notifications, and open shifts need theirs. */
const MAX_REMINDER_COUNT = 20;
const REMINDER_TIME = '09:00';

/** Returns a reminder for the morning after each of the next due dates that is still unpaid. */
export function listPaymentReminders(
  { now, today }: Pick<DatabaseContext, 'now' | 'today'>,
  receivables: Receivables,
  language: Language
): ScheduledNotification[] {
  const t = getTranslator(language);
  const { formatAmount, formatMonth } = createFormatter(language);
  // Time zone conversion is slow, so old debts are dropped by date. The margin covers any zone.
  const earliestDueDate = addDaysToDate(today, -2);

  return receivables.balances
    .filter((balance) => balance.dueDate >= earliestDueDate)
    .map(({ workplace, month, dueDate, pendingCents }) => ({
      id: `payment-${workplace.id}-${month}`,
      title: t('money.reminder.title', { workplace: workplace.name }),
      body: t('money.reminder.body', {
        month: formatMonth(month),
        amount: formatAmount(pendingCents),
      }),
      deliverAt: toInstant(
        { date: addDaysToDate(dueDate, 1), time: REMINDER_TIME },
        workplace.timeZone
      ),
      path: '/owed',
    }))
    .filter((reminder) => reminder.deliverAt > now)
    .slice(0, MAX_REMINDER_COUNT);
}
