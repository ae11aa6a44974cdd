import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { Legend } from '~/components/money/Legend';
import { Card, Text } from '~/components/ui';
import { useTheme } from '~/contexts/ThemeContext';
import type { Month } from '~/domain/dates';
import type { BalanceTotals } from '~/domain/ledger/monthBalance';
import { toCents } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';

const COLUMN_WIDTH = 26;
const BAR_WIDTH = 16;
const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;

interface HistoryChartProps {
  history: { month: Month; totals: BalanceTotals }[];
}

/** From the bottom of a bar to its top. */
function listSegmentAmounts(totals: BalanceTotals): number[] {
  return [totals.receivedCents, totals.withheldCents + totals.writtenOffCents, totals.pendingCents];
}

const sumAmounts = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** One stacked bar per month. Screen readers get every month's figures as text. */
export function HistoryChart({ history }: HistoryChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCompactAmount, formatMonthTitle, formatShortMonthName } = useFormatter();
  const series = [
    { label: t('money.received'), color: colors.successFill },
    { label: t('money.chart.discounted'), color: colors.textMuted, opacity: 0.45 },
    { label: t('money.pending'), color: colors.primary },
  ];

  const maxCents = Math.max(...history.map(({ totals }) => sumAmounts(listSegmentAmounts(totals))));
  if (maxCents === 0) return null;
  const scaleAmount = (amount: number) => (amount / maxCents) * CHART_HEIGHT;
  const chartWidth = history.length * COLUMN_WIDTH;
  const monthTexts = history.map(({ month, totals }) =>
    t('money.chart.monthText', {
      month: formatMonthTitle(month),
      expected: formatCompactAmount(totals.expectedCents),
      received: formatCompactAmount(totals.receivedCents),
      pending: formatCompactAmount(totals.pendingCents),
    })
  );

  function renderBar({ month, totals }: HistoryChartProps['history'][number], index: number) {
    const amounts = listSegmentAmounts(totals);
    const height = Math.max(scaleAmount(sumAmounts(amounts)), MIN_BAR_HEIGHT);
    const column = { x: index * COLUMN_WIDTH + (COLUMN_WIDTH - BAR_WIDTH) / 2, width: BAR_WIDTH };
    const outline = { ...column, y: CHART_HEIGHT - height, height, rx: Math.min(4, height / 2) };
    return (
      <G key={month}>
        <Defs>
          <ClipPath id={`bar-${month}`}>
            <Rect {...outline} />
          </ClipPath>
        </Defs>
        <Rect {...outline} fill={colors.border} />
        <G clipPath={`url(#bar-${month})`}>
          {series.map(({ label, color, opacity }, seriesIndex) => (
            <Rect
              key={label}
              {...column}
              y={CHART_HEIGHT - scaleAmount(sumAmounts(amounts.slice(0, seriesIndex + 1)))}
              height={scaleAmount(amounts[seriesIndex] ?? 0)}
              fill={color}
              opacity={opacity}
            />
          ))}
        </G>
      </G>
    );
  }

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="semibold" role="heading" aria-level={2}>
          {t('money.chart.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('money.chart.maximum', { amount: formatCompactAmount(toCents(maxCents)) })}
        </Text>
      </View>
      <View accessible role="img" aria-label={monthTexts.join(' ')} className="gap-1">
        <View style={{ aspectRatio: chartWidth / CHART_HEIGHT }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${chartWidth} ${CHART_HEIGHT}`}>
            {history.map(renderBar)}
          </Svg>
        </View>
        <View className="flex-row">
          {history.map(({ month }, index) => (
            <Text
              key={month}
              variant="micro"
              weight={index === history.length - 1 ? 'bold' : 'regular'}
              color={index === history.length - 1 ? 'text' : 'textMuted'}
              allowFontScaling={false}
              numberOfLines={1}
              className="flex-1 text-center"
              style={{ fontSize: 10 }}>
              {formatShortMonthName(month)}
            </Text>
          ))}
        </View>
      </View>
      <Legend entries={series} />
    </Card>
  );
}
