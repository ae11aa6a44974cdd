import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, OptionList, Sheet } from '~/components/ui';
import type { Workplace } from '~/domain/workplaces/workplace';

interface WorkplaceFilterProps {
  workplaces: Workplace[];
  selected: Workplace | undefined;
  onChange(workplaceId: string | null): void;
}

export function WorkplaceFilter({ workplaces, selected, onChange }: WorkplaceFilterProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = selected?.name ?? t('calendar.filter.all');
  const options = workplaces.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    description: archived ? t('calendar.filter.archived') : undefined,
  }));

  function selectWorkplace(workplaceId: string | null) {
    setIsSheetOpen(false);
    onChange(workplaceId);
  }

  return (
    <>
      <Chip
        icon="filter-variant"
        label={label}
        accessibilityLabel={`${t('calendar.filter.title')}: ${label}`}
        isSelected={selected !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('calendar.filter.title')} onClose={() => setIsSheetOpen(false)}>
          <OptionList<string | null>
            label={t('calendar.filter.title')}
            options={[{ value: null, label: t('calendar.filter.all') }, ...options]}
            value={selected?.id ?? null}
            onChange={selectWorkplace}
          />
        </Sheet>
      )}
    </>
  );
}
