import type { PayItem } from '~/domain/ledger/payItem';

type PayItemPreset = Pick<
  PayItem,
  | 'kind'
  | 'taxation'
  | 'affectsSocialSecurityBase'
  | 'affectsPublicSchemeBase'
  | 'affectsIncomeTaxBase'
> & { frequency: 'once' | 'recurring' };

export const TAXED_EARNING: PayItemPreset = {
  kind: 'earning',
  taxation: 'monthly',
  affectsSocialSecurityBase: true,
  affectsPublicSchemeBase: false,
  affectsIncomeTaxBase: true,
  frequency: 'recurring',
};

export const UNTAXED_DEDUCTION: PayItemPreset = {
  ...TAXED_EARNING,
  kind: 'deduction',
  affectsSocialSecurityBase: false,
  affectsIncomeTaxBase: false,
};

export const PAY_ITEM_PRESETS = {
  hazardPay: TAXED_EARNING,
  nightPremium: { ...TAXED_EARNING, frequency: 'once' },
  // The user flags the public scheme's base when the bonus is pensionable.
  bonus: TAXED_EARNING,
  mealAllowance: { ...UNTAXED_DEDUCTION, kind: 'earning' },
  alimony: { ...UNTAXED_DEDUCTION, affectsIncomeTaxBase: true },
  thirteenthSalary: {
    ...TAXED_EARNING,
    taxation: 'thirteenthSalary',
    affectsPublicSchemeBase: true,
    frequency: 'once',
  },
  holidayPay: { ...TAXED_EARNING, taxation: 'holidayPay', frequency: 'once' },
} satisfies Record<string, PayItemPreset>;

export type PayItemPresetKey = keyof typeof PAY_ITEM_PRESETS;
