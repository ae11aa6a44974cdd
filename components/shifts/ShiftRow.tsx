import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShiftTimeRange } from '~/components/shifts/ShiftTimeRange';
import { Card, Text, WorkplaceTile } from '~/components/ui';
import { TONES } from '~/components/ui/tones';
import type { Shift } from '~/domain/shifts/shift';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useShiftSummary } from '~/hooks/shifts/useShiftSummary';
import { useFormatter } from '~/hooks/useFormatter';

interface ShiftRowProps {
  shift: Shift;
  workplace: WorkplaceWithTerms;
  /** Called before the detail opens. */
  onOpen?(): void;
}

export function ShiftRow({ shift, workplace, onOpen }: ShiftRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatCompactAmount } = useFormatter();
  const { status, isSalaried, procedureCount } = useShiftSummary(shift, workplace);
  const isTransferred = shift.transferredTo !== null;
  const details = [
    isTransferred && t('shifts.transfer.to', { name: shift.transferredTo }),
    shift.kind === 'extra' && t('shifts.kind.extra'),
    procedureCount > 0 && t('procedures.count', { count: procedureCount }),
  ].filter(Boolean);

  function openDetail() {
    onOpen?.();
    router.push(`/shifts/${shift.id}`);
  }

  return (
    <Card onPress={openDetail} className="flex-row items-center gap-3">
      <WorkplaceTile workplace={workplace} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <ShiftTimeRange
            shift={shift}
            timeZone={workplace.timeZone}
            weight="medium"
            className={isTransferred ? 'line-through' : ''}
          />
          {shift.end !== null && !isTransferred && (
            <Text weight={isSalaried ? 'regular' : 'bold'} variant={isSalaried ? 'label' : 'body'}>
              {isSalaried ? t('shifts.salaried') : formatCompactAmount(shift.amountCents)}
            </Text>
          )}
        </View>
        <View className="flex-row justify-between gap-2">
          <Text variant="caption" color="textMuted" numberOfLines={1} className="flex-1">
            {workplace.name}
          </Text>
          <Text
            variant="caption"
            color={status.tone === 'neutral' ? 'textMuted' : TONES[status.tone].color}>
            {t(status.labelKey)}
          </Text>
        </View>
        {details.length > 0 && (
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
        )}
      </View>
    </Card>
  );
}
