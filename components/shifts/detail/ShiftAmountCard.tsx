import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Badge, Card, Text } from '~/components/ui';
import { countMinutesBetween } from '~/domain/dates';
import { useShiftSummary } from '~/hooks/shifts/useShiftSummary';
import { useFormatter } from '~/hooks/useFormatter';
import type { ShiftDetail } from '~/services/shifts/readShiftDetail';
import { formatPriceReason } from '~/utils/formatPriceReason';

/** For a shift that has an end and was not transferred. */
export function ShiftAmountCard({ detail: { shift, workplace } }: { detail: ShiftDetail }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { price, status, isSalaried } = useShiftSummary(shift, workplace);
  const actualMinutes = countMinutesBetween(shift.start, shift.end ?? shift.start);

  return (
    <Card tone="primary" className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" color="textMuted">
          {t('shifts.detail.amount')}
        </Text>
        <Badge label={t(status.labelKey)} tone={status.tone} />
      </View>
      {isSalaried ? (
        <Text variant="title">{t('shifts.salaried')}</Text>
      ) : (
        <Amount cents={price.amountCents} />
      )}
      <Text variant="label" color="textMuted">
        {formatPriceReason(price, t, formatter)}
      </Text>
      {actualMinutes !== price.countedMinutes && (
        <Text variant="caption" color="textMuted">
          {t('shifts.price.fixedWindow', {
            actual: formatter.formatDuration(actualMinutes),
            counted: formatter.formatDuration(price.countedMinutes),
          })}
        </Text>
      )}
    </Card>
  );
}
