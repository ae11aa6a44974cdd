import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { StartNowButton } from '~/components/detection/StartNowButton';
import { ShiftTimeRange } from '~/components/shifts/ShiftTimeRange';
import { Card, Icon, Text, WorkplaceTile } from '~/components/ui';
import { countDaysBetween } from '~/domain/dates';
import type { Shift } from '~/domain/shifts/shift';
import type { Workplace } from '~/domain/workplaces/workplace';
import { useFormatter } from '~/hooks/useFormatter';
import { useToday } from '~/hooks/useToday';

const RELATIVE_DAY_KEYS = ['home.nextShift.today', 'home.nextShift.tomorrow'] as const;

interface NextShiftCardProps {
  shift: Shift;
  workplace: Workplace;
  canStart: boolean;
}

export function NextShiftCard({ shift, workplace, canStart }: NextShiftCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatShortDateWithWeekday } = useFormatter();
  const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(useToday(), shift.startDate)];
  const day = relativeDayKey ? t(relativeDayKey) : formatShortDateWithWeekday(shift.startDate);

  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        onPress={() => router.push(`/shifts/${shift.id}`)}
        className="flex-row items-center gap-3 active:opacity-70">
        <WorkplaceTile workplace={workplace} size={48} />
        <View className="flex-1">
          <Text variant="caption" color="textMuted">
            {t('home.nextShift.title', { day })}
          </Text>
          <ShiftTimeRange variant="section" shift={shift} timeZone={workplace.timeZone} />
          <Text variant="label" numberOfLines={1}>
            {workplace.name}
          </Text>
        </View>
        <View className="-mr-1.5">
          <Icon name="chevron-right" color="textMuted" />
        </View>
      </Pressable>
      {canStart && <StartNowButton workplaceId={workplace.id} plannedShiftId={shift.id} />}
    </Card>
  );
}
