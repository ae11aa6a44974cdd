import { useTranslation } from 'react-i18next';

import { Note } from '~/components/ui/Note';

export function EstimateDisclaimer() {
  const { t } = useTranslation();
  return <Note text={t('common.estimateDisclaimer')} />;
}
