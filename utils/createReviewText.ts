import { countMinutesBetween, type Instant } from '~/domain/dates';
import type { ReviewAnswer, ReviewCase } from '~/domain/detection/reviewCases';
import { subtractCents } from '~/domain/money';
import { toLocalDateTime } from '~/domain/timeZones';
import type { Translator } from '~/locales/i18n';
import type { Formatter } from '~/utils/format';

/** Builds the texts of one review card. */
export function createReviewText(reviewCase: ReviewCase, t: Translator, formatter: Formatter) {
  const { kind, shift, workplace, suggestedTimes, amountCents, split, previousShift } = reviewCase;
  const { formatCompactAmount, formatDuration, formatShortDate } = formatter;
  const formatTime = (instant: Instant) => toLocalDateTime(instant, workplace.timeZone).time;
  const formatSpan = (start: Instant, end: Instant) =>
    formatDuration(countMinutesBetween(start, end));

  function getQuestion(): string {
    const duration = formatSpan(shift.start, shift.end ?? suggestedTimes.end);
    if (split) {
      const extraCents = subtractCents(split.totalCents, amountCents);
      const key = extraCents > 0 ? 'splitForMore' : 'split';
      const values = {
        duration,
        partCount: split.partCount,
        extra: formatCompactAmount(extraCents),
      };
      return t(`review.questions.${key}`, values);
    }
    if (kind !== 'followsPreviousShift') return t(`review.questions.${kind}`, { duration });
    return previousShift
      ? t('review.questions.followsPreviousShift', {
          gap: formatSpan(previousShift.end, shift.start),
        })
      : t('review.questions.unconfirmed');
  }

  function getSetEndLabel(): string {
    const { date, time } = toLocalDateTime(suggestedTimes.end, workplace.timeZone);
    if (suggestedTimes.start !== shift.start) {
      return t('review.answers.setTimes', { start: formatTime(suggestedTimes.start), end: time });
    }
    return date === toLocalDateTime(shift.start, workplace.timeZone).date
      ? t('review.answers.setEnd', { time })
      : t('review.answers.setEndOnDate', { time, date: formatShortDate(date) });
  }

  function getAnswerLabel(answer: ReviewAnswer): string {
    if (answer === 'setEnd') return getSetEndLabel();
    if (answer === 'keep' && split) return t('review.answers.keepAsOne');
    return t(`review.answers.${answer}`, { partCount: split?.partCount });
  }

  return { getQuestion, getAnswerLabel };
}
