import {getFormatters} from '../../src/i18n/formatters';
import {DUE_AT} from '../support/fixtures';

it.each([
  ['en', 'Feb 6, 2027'],
  ['fr', '6 févr. 2027'],
  ['de', '06.02.2027'],
  ['es', '6 feb 2027'],
] as const)(
  "formats a date in %s in the institution's time zone",
  (language, expectedText) => {
    expect(getFormatters(language, 'America/Chicago').formatDate(DUE_AT)).toBe(
      expectedText,
    );
  },
);

it('formats a timestamp independently of the language', () => {
  expect(getFormatters('de', 'America/Chicago').formatTimestamp(DUE_AT)).toBe(
    '2027-02-06 23:59:59',
  );
});

it.each([
  [0.999, '99%'],
  [0.58, '58%'],
  [1, '100%'],
])('formats the ratio %s as %s', (ratio, expectedText) => {
  expect(getFormatters('en', 'UTC').formatPercent(ratio)).toBe(expectedText);
});
