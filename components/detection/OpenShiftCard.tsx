import { usePathname, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ElapsedTimer } from '~/components/detection/ElapsedTimer';
import { Button, Card, Icon, Text } from '~/components/ui';
import type { Shift } from '~/domain/shifts/shift';
import { toLocalDateTime } from '~/domain/timeZones';
import type { Workplace } from '~/domain/workplaces/workplace';
import { useOpenShiftActions } from '~/hooks/detection/useOpenShiftActions';
import { useFormatter } from '~/hooks/useFormatter';
import { useGoBack } from '~/hooks/useGoBack';
import { useToday } from '~/hooks/useToday';

function StartCaption({ shift, workplace }: OpenShiftCardProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const { date, time } = toLocalDateTime(shift.start, workplace.timeZone);
  const todayKey = shift.startTyped ? 'startedAt' : 'detectedAt';
  const key = date === useToday() ? todayKey : 'since';
  return (
    <Text variant="caption" color="onInverseMuted">
      {t(`detection.openShift.${key}`, { time, date: formatShortDate(date) })}
    </Text>
  );
}

interface OpenShiftCardProps {
  shift: Shift;
  workplace: Workplace;
}

export function OpenShiftCard({ shift, workplace }: OpenShiftCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { closeNow } = useOpenShiftActions();
  const detailPath = `/shifts/${shift.id}` as const;
  const isOnDetail = usePathname() === detailPath;

  function closeShift() {
    const isShiftRemoved = closeNow(shift.id);
    if (isShiftRemoved && isOnDetail) goBack();
  }

  return (
    <Card tone="inverse">
      <Pressable
        role={isOnDetail ? undefined : 'button'}
        disabled={isOnDetail}
        onPress={() => router.push(detailPath)}
        className="-mt-3 min-h-[44px] flex-row items-center gap-2 pb-1.5 pt-2.5 active:opacity-70">
        <View className="h-2.5 w-2.5 rounded-full bg-successFill" />
        <Text
          variant="label"
          weight="medium"
          color="onInverse"
          numberOfLines={2}
          className="flex-1">
          {isOnDetail
            ? t('shifts.state.open')
            : t('detection.openShift.title', { workplace: workplace.name })}
        </Text>
        {!isOnDetail && (
          <View className="-mr-1.5">
            <Icon name="chevron-right" color="onInverseMuted" />
          </View>
        )}
      </Pressable>
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="max-w-full grow-[100]">
          <ElapsedTimer start={shift.start} />
          <StartCaption shift={shift} workplace={workplace} />
        </View>
        <Button label={t('detection.openShift.closeNow')} onPress={closeShift} className="grow" />
      </View>
    </Card>
  );
}
