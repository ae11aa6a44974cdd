import { useTranslation } from 'react-i18next';

import { Button, Text } from '~/components/ui';
import type { Product } from '~/types/billing';

interface PurchaseButtonProps {
  product: Product;
  isLoading: boolean;
  disabled: boolean;
  onPress(): void;
}

/** The button with the price and renewal terms that the stores require beside it. */
export function PurchaseButton({ product, ...buttonProps }: PurchaseButtonProps) {
  const { t } = useTranslation();
  const { id, displayPrice: price, trialDayCount } = product;
  const hasTrial = trialDayCount > 0;
  const subscriptionKey = hasTrial ? 'trialTerms' : 'subscriptionTerms';

  return (
    <>
      <Button
        {...buttonProps}
        label={
          hasTrial
            ? t('plans.paywall.startTrial', { count: trialDayCount })
            : t('plans.paywall.buy', { price })
        }
      />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4} className="text-center">
        {id === 'max_lifetime'
          ? t('plans.paywall.lifetimeTerms')
          : t(`plans.paywall.${subscriptionKey}`, {
              price,
              period: t(`plans.products.${id}.period`),
            })}
      </Text>
    </>
  );
}
