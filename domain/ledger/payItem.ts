import type { Month } from '~/domain/dates';
import type { Cents } from '~/domain/money';

export const PAY_ITEM_KINDS = ['earning', 'deduction'] as const;
export const PAY_ITEM_TAXATIONS = ['monthly', 'thirteenthSalary', 'holidayPay'] as const;

export interface PayItem {
  id: string;
  workplaceId: string;
  name: string;
  kind: (typeof PAY_ITEM_KINDS)[number];
  amountCents: Cents;
  validFromMonth: Month;
  /** Equal to `validFromMonth` for a single month; null recurs for as long as the employment does. */
  validToMonth: Month | null;
  /** An earning adds to a flagged base; a deduction lowers it. */
  affectsSocialSecurityBase: boolean;
  affectsPublicSchemeBase: boolean;
  affectsIncomeTaxBase: boolean;
  taxation: (typeof PAY_ITEM_TAXATIONS)[number];
}

/** A recurring item applies only in months that the terms of an employment cover. */
export function appliesInMonth(item: PayItem, month: Month, isEmployed: boolean): boolean {
  if (item.validFromMonth === item.validToMonth) return item.validFromMonth === month;
  return isEmployed && item.validFromMonth <= month && month <= (item.validToMonth ?? month);
}
