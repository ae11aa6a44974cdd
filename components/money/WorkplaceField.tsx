import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '~/components/ui';
import type { BoundFieldProps } from '~/components/ui/form/Field';
import type { Workplace } from '~/domain/workplaces/workplace';

interface WorkplaceFieldProps<Values extends FieldValues> extends Pick<
  BoundFieldProps<Values>,
  'control' | 'name'
> {
  workplaces: readonly Workplace[];
  onValueChange?(workplaceId: string): void;
}

export function WorkplaceField<Values extends FieldValues>({
  workplaces,
  ...fieldProps
}: WorkplaceFieldProps<Values>) {
  const { t } = useTranslation();
  const options = workplaces.map(({ id, name }) => ({ value: id, label: name }));
  return <ChoiceField {...fieldProps} label={t('money.workplace')} options={options} />;
}
