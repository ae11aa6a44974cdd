import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, WorkplaceTile } from '~/components/ui';
import { selectTerms } from '~/domain/workplaces/payTerms';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useFormatter } from '~/hooks/useFormatter';
import { useCurrentMonth } from '~/hooks/useToday';
import { formatRate } from '~/utils/formatTerms';

export function WorkplaceRow({ workplace }: { workplace: WorkplaceWithTerms }) {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useFormatter();
  const terms = selectTerms(workplace.terms, useCurrentMonth());
  const subtitle = `${formatRate(terms, t, formatter)}\n${t(`workplaces.employments.${terms.employment}`)}`;

  return (
    <ListRow
      leading={<WorkplaceTile workplace={workplace} />}
      title={workplace.name}
      subtitle={subtitle}
      onPress={() => router.push(`/workplaces/${workplace.id}`)}
    />
  );
}
