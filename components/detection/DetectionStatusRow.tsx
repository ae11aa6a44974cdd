import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '~/components/ui';
import { isLocationProblem } from '~/domain/detection/detectionStatus';
import { useDetectionStatus } from '~/hooks/detection/useDetectionStatus';

/** Leads to the fix when there is a problem, and otherwise to the workplaces. */
export function DetectionStatusRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const { status, monitoredCount, fixProblem } = useDetectionStatus();
  const hasProblem = isLocationProblem(status);

  return (
    <ListRow
      icon="map-marker-radius-outline"
      title={t('detection.status.title')}
      subtitle={t(`detection.status.${status ?? 'checking'}`, { count: monitoredCount })}
      trailing={
        <>
          {hasProblem && <Icon name="alert" size={20} color="warning" />}
          {status === 'active' && <Icon name="check-circle" size={20} color="success" />}
        </>
      }
      onPress={hasProblem ? fixProblem : () => router.push('/workplaces')}
    />
  );
}
