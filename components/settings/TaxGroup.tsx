import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListGroup, ListRow, Stepper, Text } from '~/components/ui';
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
      <View className="flex-row flex-wrap items-center justify-end gap-y-1 py-2">
        <View className="min-h-[36px] grow flex-row items-center gap-3">
          <Icon name="account-child-outline" color="primaryText" />
          <Text>{t('settings.dependents')}</Text>
        </View>
        <Stepper
          label={t('settings.dependents')}
          value={profile.dependents}
          min={0}
          max={MAX_DEPENDENT_COUNT}
          onChange={(dependents) =>
            commit(({ database }) => updateProfile(database, { dependents }))
          }
        />
      </View>
      <ListRow
        icon="table-clock"
        title={t('settings.taxTable')}
        subtitle={t('settings.taxTableDate', { date: formatShortDateWithYear(taxTableDate) })}
      />
    </ListGroup>
  );
}
