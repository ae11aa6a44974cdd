import { Text as NativeText } from 'react-native';

import { Text } from '~/components/ui/Text';
import { useTheme } from '~/contexts/ThemeContext';
import type { Cents } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';

/** From R$ 1,000,000, display size no longer fits a card on a 320-point screen. */
const LONG_AMOUNT_CENTS = 100_000_000;

interface AmountProps {
  cents: Cents;
  variant?: 'display' | 'title';
}

/** The key amount of a card, with smaller centavos. */
export function Amount({ cents, variant = 'display' }: AmountProps) {
  const { integer, fraction } = useFormatter().splitAmount(cents);
  const fractionColor = useTheme().colors.textMuted;
  const fittedVariant = Math.abs(cents) >= LONG_AMOUNT_CENTS ? 'title' : variant;
  return (
    <Text variant={fittedVariant} numberOfLines={1} adjustsFontSizeToFit>
      {integer}
      <NativeText style={{ color: fractionColor, fontSize: fittedVariant === 'display' ? 20 : 16 }}>
        {fraction}
      </NativeText>
    </Text>
  );
}
