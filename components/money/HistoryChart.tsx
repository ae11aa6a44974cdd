import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { Legend } from '~/components/money/Legend';
import { Card, Text } from '~/components/ui';
import { useTheme } from '~/contexts/ThemeContext';
import type { Month } from '~/domain/dates';
import type { BalanceTotals } from '~/domain/ledger/monthBalance';
import { toCents } from '~/domain/money';
import { useBalanceHistory } from '~/hooks/money/useBalances';
import { useFormatter } from '~/hooks/useFormatter';

const COLUMN_WIDTH = 26;
const BAR_WIDTH = 16;
const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const MONTH_LABEL_STYLE = { fontSize: 10 };

/** From the bottom of a bar to its top. */
function listSegmentAmounts(totals: BalanceTotals): number[] {
  return [totals.receivedCents, totals.withheldCents + totals.writtenOffCents, totals.pendingCents];
}

const sumAmounts = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

interface Bar {
  x: number;
  /** One per series. */
  heights: number[];
}

function renderOutline({ x, heights }: Bar) {
  const height = Math.max(sumAmounts(heights), MIN_BAR_HEIGHT);
  const y = CHART_HEIGHT - height;
  return (
    <Rect key={x} x={x} y={y} width={BAR_WIDTH} height={height} rx={Math.min(4, height / 2)} />
  );
}

/** One path holds the series' segment of every bar, because each SVG element is a native view. */
function traceSeries(bars: Bar[], seriesIndex: number): string {
  return bars
    .map(({ x, heights }) => {
      const top = CHART_HEIGHT - sumAmounts(heights.slice(0, seriesIndex + 1));
      const bottom = CHART_HEIGHT - sumAmounts(heights.slice(0, seriesIndex));
      return `M${x} ${top}h${BAR_WIDTH}V${bottom}H${x}Z`;
    })
    .join('');
}

/** One stacked bar per month. Screen readers get every month's figures as text. */
export const HistoryChart = memo(function HistoryChart({ lastMonth }: { lastMonth: Month }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCompactAmount, formatMonthTitle, formatShortMonthName } = useFormatter();
  const history = useBalanceHistory(lastMonth);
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

  const bars = history.map(({ totals }, index) => ({
    x: index * COLUMN_WIDTH + (COLUMN_WIDTH - BAR_WIDTH) / 2,
    heights: listSegmentAmounts(totals).map(scaleAmount),
  }));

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
            <Defs>
              <ClipPath id="history-bars">{bars.map(renderOutline)}</ClipPath>
            </Defs>
            <G clipPath="url(#history-bars)">
              <Rect width={chartWidth} height={CHART_HEIGHT} fill={colors.border} />
              {series.map(({ label, color, opacity }, index) => (
                <Path key={label} d={traceSeries(bars, index)} fill={color} opacity={opacity} />
              ))}
            </G>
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
              style={MONTH_LABEL_STYLE}>
              {formatShortMonthName(month)}
            </Text>
          ))}
        </View>
      </View>
      <Legend entries={series} />
    </Card>
  );
});
