import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Icon, Text } from '~/components/ui';
import type { Product } from '~/types/billing';

interface ProductOptionProps {
  product: Product;
  isSelected: boolean;
  onSelect(): void;
}

export function ProductOption({ product, isSelected, onSelect }: ProductOptionProps) {
  const { t } = useTranslation();
  const stateClass = isSelected ? 'border-primary bg-primaryTint' : 'border-surface bg-surface';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={`min-h-[72px] flex-row items-center gap-3 rounded-card border-2 px-3.5 py-2.5 active:opacity-70 ${stateClass}`}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primaryText' : 'textMuted'}
      />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="grow gap-1">
          <Text weight="semibold">{t(`plans.products.${product.id}.name`)}</Text>
          {product.trialDayCount > 0 && (
            <Badge
              tone="success"
              label={t('plans.paywall.trialBadge', { count: product.trialDayCount })}
            />
          )}
        </View>
        <View className="ml-auto items-end">
          <Text variant="section">{product.displayPrice}</Text>
          <Text variant="caption" color="textMuted">
            {t(`plans.products.${product.id}.period`)}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
