import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BenefitList } from '~/components/account/BenefitList';
import { PlanCard } from '~/components/plans/PlanCard';
import { Text } from '~/components/ui';
import { MAX_ACTIVE_WORKPLACE_COUNT } from '~/domain/limits';
import { useHasProAccess } from '~/hooks/account/usePlan';

export function PaywallHero() {
  const { t } = useTranslation();

  return (
    <View className="mb-2 gap-4">
      {useHasProAccess() ? (
        <PlanCard />
      ) : (
        <View accessible role="heading" aria-level={2}>
          <Text variant="title">{t('plans.paywall.headline')}</Text>
          <Text variant="title" color="primaryText">
            {t('plans.paywall.headlineAccent')}
          </Text>
        </View>
      )}
      <BenefitList
        benefits={[
          {
            icon: 'hospital-building',
            text: t('plans.paywall.benefits.workplaces', { count: MAX_ACTIVE_WORKPLACE_COUNT }),
          },
          { icon: 'file-document-outline', text: t('plans.paywall.benefits.statement') },
          { icon: 'needle', text: t('plans.paywall.benefits.portfolio') },
        ]}
      />
    </View>
  );
}
