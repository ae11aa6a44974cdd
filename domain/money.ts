declare const centsBrand: unique symbol;

/** An integer amount of BRL centavos. */
export type Cents = number & { readonly [centsBrand]: true };

export function toCents(value: number): Cents {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError('value must be a safe integer number of centavos');
  }
  return value as Cents;
}

export const ZERO_CENTS = toCents(0);
export const MAX_AMOUNT_CENTS = toCents(1_000_000_000);

export function sumCents(amounts: readonly Cents[]): Cents {
  return toCents(amounts.reduce<number>((total, amount) => total + amount, 0));
}

export function subtractCents(minuend: Cents, ...subtrahends: Cents[]): Cents {
  return toCents(minuend - sumCents(subtrahends));
}

export function clampToZero(amount: Cents): Cents {
  return amount > 0 ? amount : ZERO_CENTS;
}

export function minCents(...amounts: Cents[]): Cents {
  return toCents(Math.min(...amounts));
}

/** Returns `amount × numerator ÷ denominator`, rounded half up. All are non-negative integers. */
export function scaleCents(amount: Cents, numerator: number, denominator: number): Cents {
  const doubledProduct = 2n * BigInt(amount) * BigInt(numerator);
  return toCents(Number((doubledProduct + BigInt(denominator)) / (2n * BigInt(denominator))));
}

const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/, // 1500, 1500.5, 86,40
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/, // 1.500, 1.500,00
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/, // 1,500, 1,500.00
];

/** Parses a non-negative amount in Brazilian or English notation. Returns null for other text. */
export function parseAmount(text: string): Cents | null {
  const numberText = text.trim().replace(/^R\$\s*/i, '');
  for (const pattern of AMOUNT_PATTERNS) {
    const [, integerPart, fractionPart = ''] = pattern.exec(numberText) ?? [];
    if (integerPart === undefined) continue;
    const value = Number(integerPart.replace(/[.,]/g, '') + fractionPart.padEnd(2, '0'));
    return Number.isSafeInteger(value) ? toCents(value) : null;
  }
  return null;
}
