import { View } from 'react-native';

import { Text } from '~/components/ui';
import type { Cents } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';

/** The amount that a form's current values lead to. */
export function FormSummary({ label, cents }: { label: string; cents: Cents }) {
  const { formatAmount } = useFormatter();
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text variant="section">{formatAmount(cents)}</Text>
    </View>
  );
}
