import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '~/components/ui';
import type { PayTerms } from '~/domain/workplaces/payTerms';
import { getLastMonth } from '~/domain/workplaces/termsHistory';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useFormatter } from '~/hooks/useFormatter';
import { formatRate } from '~/utils/formatTerms';

export function TermsHistory({ workplace }: { workplace: WorkplaceWithTerms }) {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useFormatter();

  function formatPeriod({ validFromMonth }: PayTerms): string {
    const lastMonth = getLastMonth(workplace.terms, validFromMonth);
    const from = formatter.formatShortMonth(validFromMonth);
    if (lastMonth === null) return t('workplaces.history.since', { from });
    if (lastMonth === validFromMonth) return t('workplaces.history.during', { from });
    return t('workplaces.history.period', { from, to: formatter.formatShortMonth(lastMonth) });
  }

  return (
    <ListGroup
      title={t('workplaces.history.title')}
      footer={workplace.archived ? undefined : t('workplaces.history.hint')}>
      {[...workplace.terms].reverse().map((terms) => (
        <ListRow
          key={terms.id}
          icon="history"
          title={formatRate(terms, t, formatter)}
          subtitle={formatPeriod(terms)}
          onPress={
            workplace.archived
              ? undefined
              : () => router.push(`/workplaces/${workplace.id}/terms?termsId=${terms.id}`)
          }
        />
      ))}
    </ListGroup>
  );
}
