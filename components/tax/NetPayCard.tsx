import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyAmountCard } from '~/components/money/KeyAmountCard';
import { Legend } from '~/components/money/Legend';
import { useTheme } from '~/contexts/ThemeContext';
import type { Payslip } from '~/domain/tax/payslip';
import { isPublicScheme } from '~/domain/tax/socialSecurity';
import { toPercentages } from '~/utils/toPercentages';

/** The net pay, and how the gross divides between it and each deduction. */
export function NetPayCard({ payslip, label }: { payslip: Payslip; label: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const schemeKey = isPublicScheme(payslip.scheme) ? 'public' : 'general';
  const shares = [
    { name: t('tax.payslip.netShare'), cents: payslip.netCents, color: colors.primary },
    {
      name: t(`tax.contribution.${schemeKey}`),
      cents: payslip.socialSecurityCents,
      color: colors.text,
    },
    {
      name: t('tax.payslip.incomeTaxShort'),
      cents: payslip.incomeTaxCents,
      color: colors.textMuted,
      opacity: 0.65,
    },
    {
      name: t('tax.payslip.deductions'),
      cents: payslip.deductionsCents,
      color: colors.primaryText,
    },
  ].filter((share) => share.cents > 0);

  const percentages = toPercentages(shares.map(({ cents }) => cents));
  const entries = shares.map((share, index) => ({
    ...share,
    label: `${share.name} ${percentages[index]}%`,
  }));

  return (
    <KeyAmountCard label={label} cents={payslip.netCents}>
      <View aria-hidden className="flex-row gap-1">
        {shares.map(({ name, cents, color, opacity }) => (
          <View
            key={name}
            className="h-2 min-w-[8px] rounded-full"
            style={{ flexGrow: cents, backgroundColor: color, opacity }}
          />
        ))}
      </View>
      <Legend entries={entries} />
    </KeyAmountCard>
  );
}
