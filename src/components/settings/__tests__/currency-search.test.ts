import { searchCurrencies } from '../currency-search';

function searchCodes(query: string, pinnedCodes: string[] = []) {
  return searchCurrencies(query, pinnedCodes).map(({ code }) => code);
}

it.each([
  ['code', ' nzd ', 'NZD'],
  ['name', 'sterling', 'GBP'],
  ['country', 'Germany', 'EUR'],
  ['name without its accents', 'bolivar', 'VES'],
  ['words in any order', 'dollar canada', 'CAD'],
])('finds a currency by %s', (_, query, expectedCode) => {
  expect(searchCodes(query)).toContain(expectedCode);
});

it('puts an exact code first', () => {
  expect(searchCodes('rub')[0]).toBe('RUB');
});

it('lists each pinned code once, before the rest', () => {
  expect(searchCodes('', ['USD', 'USD']).slice(0, 2)).toEqual(['USD', 'AED']);
});

it('keeps a pinned code that ISO 4217 no longer lists', () => {
  expect(searchCodes('', ['DEM'])[0]).toBe('DEM');
});

it.each(['XAU', 'XTS', 'XXX', 'USN'])('omits the non-cash code %s', (code) => {
  expect(searchCodes('')).not.toContain(code);
});

it('keeps the regional currencies whose codes start with X', () => {
  expect(searchCodes('')).toEqual(expect.arrayContaining(['XAF', 'XCD', 'XOF', 'XPF']));
});
