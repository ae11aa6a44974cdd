import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '~/components/ui';
import { useEntitlement } from '~/hooks/account/usePlan';
import { useInstantFormatter } from '~/hooks/useInstantFormatter';

export function PlanCard({ onPress }: { onPress?(): void }) {
  const { t } = useTranslation();
  const { formatDate } = useInstantFormatter();
  const { plan, expiresAt, isPurchased } = useEntitlement();

  function getStatusText() {
    if (plan === 'free') return t('plans.status.free');
    if (expiresAt === null) return t('plans.status.lifetime');
    const date = formatDate(expiresAt);
    return t(isPurchased ? 'plans.status.until' : 'plans.status.referralUntil', { date });
  }

  return (
    <Card tone="primary" onPress={onPress} className="flex-row items-center gap-3">
      <View className="h-[44px] w-[44px] items-center justify-center rounded-control bg-primary">
        <Icon name={plan === 'free' ? 'crown-outline' : 'crown'} size={24} color="onPrimary" />
      </View>
      <View className="flex-1">
        <Text weight="semibold">{t(`plans.names.${plan}`)}</Text>
        <Text variant="caption" color="textMuted">
          {getStatusText()}
        </Text>
      </View>
      {onPress && (
        <View className="-mx-1.5">
          <Icon name="chevron-right" color="primaryText" />
        </View>
      )}
    </Card>
  );
}
