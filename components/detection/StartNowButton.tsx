import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui';
import type { ButtonVariant } from '~/components/ui/Button';
import { useOpenShiftActions } from '~/hooks/detection/useOpenShiftActions';

interface StartNowButtonProps {
  workplaceId: string;
  plannedShiftId?: string;
  variant?: ButtonVariant;
  onStarted?(): void;
}

export function StartNowButton({ variant, onStarted, ...input }: StartNowButtonProps) {
  const { t } = useTranslation();
  const { startNow } = useOpenShiftActions();

  function startShift() {
    if (startNow(input)) onStarted?.();
  }

  return (
    <Button
      label={t('detection.startNow.action')}
      icon="play"
      variant={variant}
      onPress={startShift}
    />
  );
}
