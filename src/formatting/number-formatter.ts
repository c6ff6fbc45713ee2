export interface NumberFormatter {
  /** Groups digits and keeps at most one decimal: `2,104`, `1.3`. */
  formatNumber(value: number): string;
  /** `formatCount(2, 'day')` is `2 days`. */
  formatCount(count: number, singularNoun: string, pluralNoun?: string): string;
  /** Always two decimals: `$15.00`. */
  formatMoney(cents: number): string;
  /** The editable text of an amount of money, without symbol or grouping: `4,50`. */
  formatMoneyInput(amount: number): string;
}

export function selectNoun(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return count === 1 ? singularNoun : pluralNoun;
}

export function createNumberFormatter(languageTag: string, currency: string): NumberFormatter {
  const twoDecimals = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const moneyFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency, ...twoDecimals });
  const decimalSeparator = numberFormat.format(0.5).includes(',') ? ',' : '.';

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatCount: (count, singularNoun, pluralNoun) =>
      `${numberFormat.format(count)} ${selectNoun(count, singularNoun, pluralNoun)}`,
    formatMoney: (cents) => moneyFormat.format(cents / 100),
    formatMoneyInput: (amount) => amount.toFixed(2).replace('.', decimalSeparator),
  };
}
