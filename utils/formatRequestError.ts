import { isTranslationKey, type Translator } from '~/locales/i18n';
import { ApiError } from '~/services/apiClient';

const MAX_DISPLAYED_MINUTE_COUNT = 90;

function formatRateLimit(retryAfterSeconds: number, t: Translator): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount <= MAX_DISPLAYED_MINUTE_COUNT
    ? t('account.errors.rateLimitedMinutes', { count: minuteCount })
    : t('account.errors.rateLimitedHours', { count: Math.ceil(minuteCount / 60) });
}

/** Returns the message for a failed request: its cause and what to do next. */
export function formatRequestError(error: unknown, t: Translator): string {
  const fallback = t('account.errors.unknown');
  if (!(error instanceof ApiError)) return fallback;
  if (error.code === 'rate_limited') return formatRateLimit(error.retryAfterSeconds ?? 60, t);
  const key = `account.errors.${error.code}`;
  return isTranslationKey(key) ? t(key, { defaultValue: fallback }) : fallback;
}
