import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, IconButton, ListGroup, Screen } from '~/components/ui';
import { WorkplaceRow } from '~/components/workplaces/WorkplaceRow';
import { useActiveWorkplaces, useWorkplaces } from '~/hooks/useWorkplaces';
import { useActiveLimit } from '~/hooks/workplaces/useActiveLimit';

export default function WorkplacesRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const activeWorkplaces = useActiveWorkplaces();
  const archivedWorkplaces = useWorkplaces().filter((workplace) => workplace.archived);
  const { reachedLimit, requestActivation } = useActiveLimit();

  function openNewWorkplace() {
    if (requestActivation()) router.push('/workplaces/new');
  }

  return (
    <Screen
      leading="back"
      title={t('workplaces.title')}
      actions={
        activeWorkplaces.length > 0 && (
          <IconButton
            icon="plus"
            variant="primary"
            label={t('workplaces.add')}
            onPress={openNewWorkplace}
          />
        )
      }>
      {activeWorkplaces.length === 0 && (
        <EmptyState
          icon="hospital-building"
          title={t('workplaces.list.emptyTitle')}
          message={t('workplaces.list.emptyMessage')}
          action={{ label: t('workplaces.add'), icon: 'plus', onPress: openNewWorkplace }}
        />
      )}
      {activeWorkplaces.map((workplace) => (
        <ListGroup key={workplace.id}>
          <WorkplaceRow workplace={workplace} />
        </ListGroup>
      ))}
      {reachedLimit === 'plan' && (
        <Banner
          tone="primary"
          icon="star-four-points-outline"
          title={t('workplaces.list.planLimitTitle')}
          message={t('workplaces.list.planLimit')}
          onPress={() => router.push('/paywall')}
        />
      )}
      {archivedWorkplaces.length > 0 && (
        <ListGroup title={t('workplaces.list.archived')}>
          {archivedWorkplaces.map((workplace) => (
            <WorkplaceRow key={workplace.id} workplace={workplace} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
