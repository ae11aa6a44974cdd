import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '~/components/NotFoundScreen';
import { Button, IconButton, ListGroup, ListRow, Screen } from '~/components/ui';
import { ArchivedStatus } from '~/components/workplaces/ArchivedStatus';
import { CurrentTerms } from '~/components/workplaces/CurrentTerms';
import { RemovalActions } from '~/components/workplaces/RemovalActions';
import { TermsHistory } from '~/components/workplaces/TermsHistory';
import { getTimeZoneLabel } from '~/constants/timeZones';
import { formatCnpj } from '~/domain/workplaces/cnpj';
import { useRouteWorkplace } from '~/hooks/workplaces/useWorkplace';

export default function WorkplaceRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const workplace = useRouteWorkplace();
  if (!workplace) return <NotFoundScreen />;

  const { id, name, archived, detectionEnabled, radiusM, cnpj, timeZone } = workplace;
  const openEditForm = () => router.push(`/workplaces/${id}/edit`);

  return (
    <Screen
      leading="back"
      title={name}
      actions={
        !archived && (
          <IconButton
            icon="pencil-outline"
            label={t('workplaces.editTitle')}
            onPress={openEditForm}
          />
        )
      }>
      {archived && <ArchivedStatus workplace={workplace} />}
      <CurrentTerms workplace={workplace} />
      {!archived && (
        <Button
          variant="secondary"
          icon="cash-edit"
          label={t('workplaces.terms.change')}
          onPress={() => router.push(`/workplaces/${id}/terms`)}
        />
      )}
      <ListGroup>
        <ListRow
          icon="map-marker-radius-outline"
          title={t('workplaces.location.detection')}
          subtitle={
            detectionEnabled && !archived
              ? t('workplaces.location.detectionOn', { radius: radiusM })
              : t('workplaces.location.detectionOff')
          }
          onPress={archived ? undefined : openEditForm}
        />
        <ListRow
          icon="earth"
          title={t('workplaces.details.timeZone')}
          subtitle={getTimeZoneLabel(timeZone)}
        />
        {cnpj && (
          <ListRow
            icon="card-account-details-outline"
            title={t('workplaces.details.cnpj')}
            subtitle={formatCnpj(cnpj)}
          />
        )}
      </ListGroup>
      <TermsHistory workplace={workplace} />
      <RemovalActions workplace={workplace} />
    </Screen>
  );
}
