import { useTranslation } from 'react-i18next';

import { Text } from '~/components/ui';
import { type Instant, MINUTE_MS } from '~/domain/dates';
import { useFormatter } from '~/hooks/useFormatter';
import { useNow } from '~/hooks/useNow';

/** `07:46:12`. The hours go past 24. */
function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / 1000);
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
}

/** Holds the ticking state, so that nothing around it re-renders. */
export function ElapsedTimer({ start }: { start: Instant }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const elapsedMs = Math.max(0, useNow() - start);
  const duration = formatDuration(Math.floor(elapsedMs / MINUTE_MS));

  return (
    <Text
      role="timer"
      aria-label={t('detection.openShift.elapsed', { duration })}
      variant="display"
      color="onInverse">
      {formatElapsedTime(elapsedMs)}
    </Text>
  );
}
