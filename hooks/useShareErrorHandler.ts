import { useTranslation } from 'react-i18next';

import { usePlatform } from '~/contexts/PlatformContext';
import { useToast } from '~/contexts/ToastContext';
import { isDiskFullError } from '~/database/errors';

/** Returns a handler that reports and shows a failure to write or share a file. */
export function useShareErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform().adapters;
  const { showToast } = useToast();
  return (error) => {
    crashReporter.reportError(error);
    const message = t(isDiskFullError(error) ? 'errors.diskFull.title' : 'documents.shareFailed');
    showToast({ message, tone: 'error' });
  };
}
