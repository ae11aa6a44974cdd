import { useTranslation } from 'react-i18next';

import { NoPayslipJobState } from '~/components/tax/NoPayslipJobState';
import { PayItemForm } from '~/components/tax/PayItemForm';
import { Screen } from '~/components/ui';
import type { Month } from '~/domain/dates';
import { selectTerms } from '~/domain/workplaces/payTerms';
import { useActiveWorkplaces } from '~/hooks/useWorkplaces';

interface NewPayItemScreenProps {
  workplaceId: string | undefined;
  month: Month;
}

export function NewPayItemScreen({ workplaceId, month }: NewPayItemScreenProps) {
  const { t } = useTranslation();
  const workplaces = useActiveWorkplaces().filter(
    ({ terms }) => selectTerms(terms, month).employment !== 'selfEmployed'
  );
  const workplace = workplaces.find(({ id }) => id === workplaceId) ?? workplaces[0];

  if (!workplace) {
    return (
      <Screen leading="close" title={t('tax.payItem.newTitle')}>
        <NoPayslipJobState />
      </Screen>
    );
  }
  return <PayItemForm month={month} workplaceId={workplace.id} workplaces={workplaces} />;
}
