import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Card, ListGroup, ListRow, Text, WorkplaceTile } from '~/components/ui';
import { selectTerms } from '~/domain/workplaces/payTerms';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useFormatter } from '~/hooks/useFormatter';
import { useCurrentMonth } from '~/hooks/useToday';
import { formatPaymentDelay } from '~/utils/formatTerms';

export function CurrentTerms({ workplace }: { workplace: WorkplaceWithTerms }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const terms = selectTerms(workplace.terms, useCurrentMonth());
  const specialRates = [
    ['nightRate', terms.nightRateCents],
    ['weekendRate', terms.weekendRateCents],
    ['weekendNightRate', terms.weekendNightRateCents],
  ] as const;

  return (
    <>
      <Card tone={workplace.archived ? 'surface' : 'primary'}>
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label" color="textMuted" className="shrink">
            {t(`workplaces.rateLabels.${terms.payType}`)}
          </Text>
          <WorkplaceTile workplace={workplace} size={36} />
        </View>
        <Amount cents={terms.rateCents} />
      </Card>
      <ListGroup>
        {specialRates.map(
          ([name, cents]) =>
            cents !== null && (
              <ListRow
                key={name}
                title={t(`workplaces.terms.${name}`)}
                amount={formatAmount(cents)}
              />
            )
        )}
        <ListRow
          title={t('workplaces.terms.employment')}
          value={t(`workplaces.employments.${terms.employment}`)}
        />
        {terms.contributionScheme && (
          <ListRow
            title={t('workplaces.scheme.label')}
            value={t(`workplaces.scheme.kinds.${terms.contributionScheme.kind}`)}
          />
        )}
        <ListRow
          title={t('workplaces.terms.fixedWindow')}
          value={terms.fixedWindowH ? `${terms.fixedWindowH} h` : t('workplaces.terms.actualTime')}
        />
        {terms.contractHoursMonth !== null && (
          <ListRow
            title={t('workplaces.terms.contractHours')}
            value={`${terms.contractHoursMonth} h`}
          />
        )}
        <ListRow
          title={t('workplaces.terms.payDay')}
          value={`${t('workplaces.terms.day', { day: terms.payDay })}, ${formatPaymentDelay(terms.paymentDelayMonths, t).toLowerCase()}`}
        />
      </ListGroup>
    </>
  );
}
