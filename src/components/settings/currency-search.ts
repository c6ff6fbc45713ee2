import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  countries: string[];
}

// ISO 4217 also lists funds, metals and units of account, in which nobody pays for anything.
const NON_CASH_CODE_PATTERN = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/;

const CURRENCIES: Currency[] = isoCurrencies
  .filter(({ code }) => !NON_CASH_CODE_PATTERN.test(code))
  .map(({ code, currency, countries }) => ({
    code,
    name: currency.trim(),
    countries: countries.map((country) => country.replace(/\s*\(The\)/i, '')),
  }));

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** A device or a backup can use a code that is newer or older than the list. */
function findCurrency(code: string): Currency {
  return CURRENCIES.find((currency) => currency.code === code) ?? { code, name: code, countries: [] };
}

/** Matches the code, name and countries. An exact code comes first, then `pinnedCodes`, then the rest by code. */
export function searchCurrencies(query: string, pinnedCodes: readonly string[]): Currency[] {
  const normalizedQuery = normalizeSearchText(query);
  const terms = normalizedQuery.split(/\s+/);
  const codes = new Set([...pinnedCodes, ...CURRENCIES.map(({ code }) => code)]);
  const matches = [...codes].map(findCurrency).filter(({ code, name, countries }) => {
    const searchText = normalizeSearchText([code, name, ...countries].join(' '));
    return terms.every((term) => searchText.includes(term));
  });
  const isExactMatch = ({ code }: Currency): boolean => code.toLowerCase() === normalizedQuery;
  return [...matches.filter(isExactMatch), ...matches.filter((currency) => !isExactMatch(currency))];
}
