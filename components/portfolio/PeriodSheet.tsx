import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { Button, Chip, DateField, Sheet } from '~/components/ui';
import { findPeriodPreset, listPeriodPresets } from '~/domain/procedures/periodPresets';
import type { DateRange } from '~/domain/procedures/portfolio';
import { useToday } from '~/hooks/useToday';
import { asErrorKey } from '~/utils/forms/fieldSchemas';

const rangeSchema = z
  .object({ fromDate: z.string().nullable(), toDate: z.string().nullable() })
  .refine(({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate, {
    path: ['toDate'],
    message: asErrorKey('documents.portfolio.period.reversed'),
  });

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
        {listPeriodPresets(today).map((preset) => (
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
