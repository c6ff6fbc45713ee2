import { costFieldSchema } from '../cost-field-schema';

it.each([
  ['', null],
  ['0', 0],
  ['4.5', 4.5],
  ['4,5', 4.5],
  [' 19.99 ', 19.99],
  ['1.15', 1.15],
  [',5', 0.5],
  ['5.', 5],
  ['٤٫٥', 4.5],
  ['۱۲', 12],
  ['100000', 100_000],
])('parses "%s" as %s', (text, expectedCost) => {
  expect(costFieldSchema.parse(text)).toBe(expectedCost);
});

it.each(['1,000', '1.000', '1,000.50', '1 000', '4.555'])('asks to rewrite "%s" without grouping', (text) => {
  expect(costFieldSchema.safeParse(text).error.issues[0].message).toMatch(/^Leave out thousands separators/);
});

it.each(['-5', '$5', '1e3', 'five'])('asks for just a number instead of "%s"', (text) => {
  expect(costFieldSchema.safeParse(text).error.issues[0].message).toBe(
    'Enter just the number, without a sign or symbol.',
  );
});
