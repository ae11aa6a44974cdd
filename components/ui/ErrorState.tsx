import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/ui/EmptyState';
import type { IconName } from '~/components/ui/Icon';

interface ErrorStateProps {
  title: string;
  message: string;
  icon: IconName;
  onRetry(): void;
}

export function ErrorState({ title, message, icon, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title}
      message={message}
      action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
