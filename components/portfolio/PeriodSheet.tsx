import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { Button, Chip, DateField, Sheet } from '~/components/ui';
import { getDateInMonth, getMonthOfDate, getYear, type LocalDate } from '~/domain/dates';
import type { DateRange } from '~/domain/procedures/portfolio';
import { useToday } from '~/hooks/useToday';
import { asErrorKey } from '~/utils/forms/fieldSchemas';

const rangeSchema = z
  .object({ fromDate: z.string().nullable(), toDate: z.string().nullable() })
  .refine(({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate, {
    path: ['toDate'],
    message: asErrorKey('documents.portfolio.period.reversed'),
  });

function listPresets(today: LocalDate) {
  const month = getMonthOfDate(today);
  const year = getYear(today);
  return [
    { name: 'all', fromDate: null, toDate: null },
    { name: 'month', fromDate: `${month}-01`, toDate: getDateInMonth(month, 31) },
    { name: 'year', fromDate: `${year}-01-01`, toDate: `${year}-12-31` },
    { name: 'lastYear', fromDate: `${year - 1}-01-01`, toDate: `${year - 1}-12-31` },
  ] as const;
}

/** Returns the preset that equals `range`, if any. */
export function findPeriodPreset(range: DateRange, today: LocalDate) {
  return listPresets(today).find(
    ({ fromDate, toDate }) => fromDate === range.fromDate && toDate === range.toDate
  );
}

interface PeriodSheetProps {
  range: DateRange;
  onSelect(range: DateRange): void;
  onClose(): void;
}

export function PeriodSheet({ range, onSelect, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rangeSchema),
    defaultValues: range,
  });

  function selectRange({ fromDate, toDate }: DateRange) {
    onClose();
    onSelect({ fromDate, toDate });
  }

  return (
    <Sheet
      title={t('documents.portfolio.period.title')}
      onClose={onClose}
      footer={
        <Button label={t('documents.portfolio.period.apply')} onPress={handleSubmit(selectRange)} />
      }>
      <View className="flex-row flex-wrap gap-x-2">
        {listPresets(today).map((preset) => (
          <Chip
            key={preset.name}
            label={t(`documents.portfolio.period.${preset.name}`)}
            isSelected={preset.name === findPeriodPreset(range, today)?.name}
            onPress={() => selectRange(preset)}
          />
        ))}
      </View>
      <DateField
        control={control}
        name="fromDate"
        label={t('documents.portfolio.period.from')}
        isCompact
        isClearable
      />
      <DateField
        control={control}
        name="toDate"
        label={t('documents.portfolio.period.to')}
        isCompact
        isClearable
      />
    </Sheet>
  );
}
