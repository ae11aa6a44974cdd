import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui';
import { isLocationProblem } from '~/domain/detection/detectionStatus';
import { useDetectionStatus } from '~/hooks/detection/useDetectionStatus';

/** Appears only when a workplace uses detection and the device's settings prevent it. */
export function LocationBanner() {
  const { t } = useTranslation();
  const { status, canPrompt, fixProblem } = useDetectionStatus();
  if (!isLocationProblem(status)) return null;

  return (
    <Banner
      icon="map-marker-off-outline"
      title={t(`detection.problems.${status}.title`)}
      message={t(`detection.problems.${status}.message`)}
      actionLabel={t(canPrompt ? 'detection.problems.allow' : 'detection.problems.openSettings')}
      onPress={fixProblem}
    />
  );
}
