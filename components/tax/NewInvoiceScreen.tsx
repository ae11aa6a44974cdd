import { useTranslation } from 'react-i18next';

import { NoWorkplaceState } from '~/components/shifts/NoWorkplaceState';
import { InvoiceForm } from '~/components/tax/InvoiceForm';
import { Screen } from '~/components/ui';
import { getDateInMonth, type Month } from '~/domain/dates';
import { selectTerms } from '~/domain/workplaces/payTerms';
import { useToday } from '~/hooks/useToday';
import { useWorkplaces } from '~/hooks/useWorkplaces';

/** The suggested date is in `month`, so that the invoice appears in the list that the user left. */
export function NewInvoiceScreen({ month }: { month: Month }) {
  const { t } = useTranslation();
  const today = useToday();
  const workplaces = useWorkplaces();
  const workplace =
    workplaces.find(
      ({ archived, terms }) => !archived && selectTerms(terms, month).employment === 'selfEmployed'
    ) ?? workplaces[0];

  if (!workplace) {
    return (
      <Screen leading="close" title={t('tax.invoice.newTitle')}>
        <NoWorkplaceState />
      </Screen>
    );
  }
  const issuedOn = getDateInMonth(month, Number(today.slice(8)));
  return <InvoiceForm invoice={{ workplaceId: workplace.id, issuedOn }} />;
}
