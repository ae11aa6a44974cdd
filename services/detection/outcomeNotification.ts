import type { Instant } from '~/domain/dates';
import type { DetectionOutcome } from '~/domain/detection/detectionState';
import { isOpenTooLong } from '~/domain/detection/reviewCases';
import { toLocalDateTime } from '~/domain/timeZones';
import type { Workplace } from '~/domain/workplaces/workplace';
import { getTranslator, type Language } from '~/locales/i18n';

function selectMessage({ kind, shift }: DetectionOutcome, now: Instant) {
  // A notification cannot be scheduled in the past, so a reopened shift may need it at once.
  if (kind === 'reopened' && isOpenTooLong(shift, now)) return 'openTooLong';
  return kind === 'closed' && shift.reviewReason !== null ? 'closedForReview' : kind;
}

/** The text names no amount, since it appears on the lock screen. */
export function describeOutcome(
  outcome: DetectionOutcome,
  workplace: Workplace,
  now: Instant,
  language: Language
) {
  const t = getTranslator(language);
  const message = selectMessage(outcome, now);
  const values = {
    workplace: workplace.name,
    start: toLocalDateTime(outcome.shift.start, workplace.timeZone).time,
    end: toLocalDateTime(now, workplace.timeZone).time,
  };
  return {
    title: t(`detection.notifications.${message}.title`),
    body: t(`detection.notifications.${message}.body`, values),
  };
}
