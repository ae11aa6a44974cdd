import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShiftRow } from '~/components/shifts/ShiftRow';
import { Badge, Button, Card, IconTile, Sheet, Text } from '~/components/ui';
import { sumShiftTotals } from '~/domain/ledger/monthBalance';
import { useFormatter } from '~/hooks/useFormatter';
import type { CalendarDay } from '~/services/shifts/readCalendarMonth';

interface DaySheetProps {
  day: CalendarDay;
  onAddShift(): void;
  onAddRecurrence(): void;
  onClose(): void;
}

export function DaySheet({ day, onAddShift, onAddRecurrence, onClose }: DaySheetProps) {
  const { t } = useTranslation();
  const { formatCompactAmount, formatDuration, formatLongDateWithWeekday } = useFormatter();
  const worked = sumShiftTotals(
    day.entries
      .filter(({ state }) => state === 'worked')
      .map(({ shift }) => ({ ...shift, shiftCount: 1 }))
  );
  const subtitle = [
    worked.shiftCount > 0 && formatDuration(worked.countedMinutes),
    worked.amountCents > 0 && formatCompactAmount(worked.amountCents),
  ].filter(Boolean);

  return (
    <Sheet
      title={formatLongDateWithWeekday(day.date)}
      subtitle={subtitle.join(' · ')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label={t('calendar.newRecurrence')}
            accessibilityLabel={t('calendar.day.addRecurrence')}
            className="grow"
            onPress={onAddRecurrence}
          />
          <Button label={t('calendar.day.addShift')} className="grow" onPress={onAddShift} />
        </View>
      }>
      {day.holiday && (
        <Badge
          tone="primary"
          icon="flag-outline"
          label={t('calendar.day.holiday', { name: t(`calendar.holidays.${day.holiday}`) })}
        />
      )}
      {day.entries.map(({ shift, workplace }) => (
        <ShiftRow key={shift.id} shift={shift} workplace={workplace} onOpen={onClose} />
      ))}
      {day.entries.length === 0 && (
        <Card className="flex-row items-center gap-3">
          <IconTile icon="coffee-outline" />
          <Text color="textMuted" className="flex-1">
            {t('calendar.day.empty')}
          </Text>
        </Card>
      )}
    </Sheet>
  );
}
