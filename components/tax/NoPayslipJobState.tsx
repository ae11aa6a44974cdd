import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/ui';

export function NoPayslipJobState() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="file-document-outline"
      title={t('tax.payslip.noJobTitle')}
      message={t('tax.payslip.noJobMessage')}
      action={{ label: t('tax.payslip.noJobAction'), onPress: () => router.push('/workplaces') }}
    />
  );
}
