import { parseCents, parseWholeNumber } from './numberInput';

test.each([
  ['49,90', 4990],
  ['49.90', 4990],
  ['49,9', 4990],
  ['1.234,50', 123450],
  ['1,234.50', 123450],
  ['1 234,50', 123450],
  [' 40 € ', 4000],
  ['40,-', 4000],
  ['0', 0],
])('reads the amount "%s" as %i cents', (text, expectedCents) => {
  expect(parseCents(text)).toEqual({ value: expectedCents });
});

test.each(['1.234', '1,234'])('reports the amount "%s" as ambiguous', (text) => {
  expect(parseCents(text)).toEqual({ error: 'ambiguous_amount' });
});

test.each(['-5', '49 90', '1.2.3', '1e3', ','])('rejects the amount "%s"', (text) => {
  expect(parseCents(text)).toEqual({ error: 'invalid_amount' });
});

test.each(['96.400', '96,400', '96 400', '96400', '96400 km'])('reads "%s" as 96400', (text) => {
  expect(parseWholeNumber(text)).toEqual({ value: 96400 });
});

test('rejects a fraction where a whole number is expected', () => {
  expect(parseWholeNumber('96,4')).toEqual({ error: 'invalid_whole_number' });
});
