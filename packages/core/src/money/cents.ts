// Amounts travel as decimal strings ("86.40") and are added as whole cents, so sums are exact.

// From ISO 4217. Intl is not asked, since phones and servers ship different tables.
const WITHOUT_CENTS = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(' '),
);

export function decimalsOf(currency: string): 0 | 2 {
  return WITHOUT_CENTS.has(currency) ? 0 : 2;
}

/** The least that can be paid in a currency, in cents. */
function smallestUnitOf(currency: string): number {
  return 10 ** (2 - decimalsOf(currency));
}

export function toCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

export function fromCents(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** False for an amount with cents in a currency that has none. */
export function isPayable(amount: string, currency: string): boolean {
  return toCents(amount) % smallestUnitOf(currency) === 0;
}

export function sumAmounts(amounts: string[]): string {
  return fromCents(amounts.reduce((sum, amount) => sum + toCents(amount), 0));
}

/** One of `parts` near-equal shares that add up to the amount. The first ones carry the remainder. */
export function shareOf(amount: string, currency: string, parts: number, index: number): string {
  const unit = smallestUnitOf(currency);
  const units = toCents(amount) / unit;
  return fromCents((Math.floor(units / parts) + (index < units % parts ? 1 : 0)) * unit);
}
