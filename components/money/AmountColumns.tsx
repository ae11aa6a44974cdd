import { useWindowDimensions, View } from 'react-native';

import { Text } from '~/components/ui';
import type { ColorToken } from '~/constants/colors';
import type { Cents } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';

interface AmountColumn {
  label: string;
  cents: Cents;
  color?: ColorToken;
}

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 72;
const COLUMN_GAP = 16;
/** The mean width of a character of an amount or its label, at the default text size. */
const CHARACTER_WIDTH = 8;

/** Labelled amounts in a card: side by side, or one per line when they do not fit. */
export function AmountColumns({ columns }: { columns: AmountColumn[] }) {
  const { formatCompactAmount } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const characterCount = columns.reduce(
    (count, { label, cents }) => count + Math.max(label.length, formatCompactAmount(cents).length),
    0
  );
  const rowWidth = characterCount * CHARACTER_WIDTH * fontScale + (columns.length - 1) * COLUMN_GAP;
  const isStacked = rowWidth > width - HORIZONTAL_PADDING;

  return (
    <View className={isStacked ? 'gap-1' : 'flex-row flex-wrap gap-x-4'}>
      {columns.map(({ label, cents, color }) => (
        <View
          key={label}
          className={isStacked ? 'flex-row flex-wrap items-baseline gap-x-3' : 'grow'}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text
            weight="semibold"
            color={cents === 0 ? 'text' : color}
            className={isStacked ? 'ml-auto' : ''}>
            {formatCompactAmount(cents)}
          </Text>
        </View>
      ))}
    </View>
  );
}
