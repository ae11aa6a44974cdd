import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui';
import { useIsOnline } from '~/hooks/useIsOnline';
import { formatRequestError } from '~/utils/formatRequestError';

interface RequestErrorBannerProps {
  error: Error | null;
  errorTitle?: string;
  offlineMessage: string;
}

/** Says that the phone is offline, or else why the last request failed. */
export function RequestErrorBanner({ error, errorTitle, offlineMessage }: RequestErrorBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Banner icon="wifi-off" title={t('account.offline.title')} message={offlineMessage} />;
  }
  return (
    error && <Banner tone="danger" title={errorTitle} message={formatRequestError(error, t)} />
  );
}
