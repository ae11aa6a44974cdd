import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Stepper } from '~/components/ui';
import { updateProfile } from '~/database/queries/profile';
import { MAX_DEPENDENT_COUNT } from '~/domain/limits';
import { useProfile } from '~/hooks/account/useProfile';
import { useTaxTableDate } from '~/hooks/tax/useTaxTableDate';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useFormatter } from '~/hooks/useFormatter';

export function TaxGroup() {
  const { t } = useTranslation();
  const { formatShortDateWithYear } = useFormatter();
  const { commit } = useCommitChange();
  const profile = useProfile();
  const taxTableDate = useTaxTableDate();

  return (
    <ListGroup title={t('settings.groups.tax')}>
      <ListRow
        icon="account-child-outline"
        title={t('settings.dependents')}
        trailing={
          <Stepper
            label={t('settings.dependents')}
            value={profile.dependents}
            min={0}
            max={MAX_DEPENDENT_COUNT}
            onChange={(dependents) =>
              commit(({ database }) => updateProfile(database, { dependents }))
            }
          />
        }
      />
      <ListRow
        icon="table-clock"
        title={t('settings.taxTable')}
        subtitle={t('settings.taxTableDate', { date: formatShortDateWithYear(taxTableDate) })}
      />
    </ListGroup>
  );
}
