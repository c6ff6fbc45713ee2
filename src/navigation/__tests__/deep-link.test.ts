import { parseDeepLink } from '../deep-link';

it.each([
  ['daymark://habit/abc', { screen: 'HabitDetail', habitId: 'abc' }],
  ['daymark://habit/abc/?source=widget', { screen: 'HabitDetail', habitId: 'abc' }],
  ['daymark://habit/abc/sos', { screen: 'Sos', habitId: 'abc' }],
  ['daymark://', null],
  ['daymark://habit/abc/delete', null],
])('parses %s', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});
