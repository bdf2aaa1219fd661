import dayjs from 'dayjs';
import {
  formatCardNumber,
  formatExpiry,
  isCompleteCardNumber,
  parseCardNumber,
  parseExpiry,
  parseSecurityCode,
} from './cardInput';

const EXPIRY_CASES = [
  ['0829', '08/29'],
  ['829', '08/29'],
  ['8/29', '08/29'],
  ['1/29', '01/29'],
  ['130', '01/30'],
  ['1229', '12/29'],
  ['08.29', '08/29'],
  ['08 / 29', '08/29'],
  ['08/2029', '08/29'],
  ['082029', '08/29'],
];

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  [' 4242-4242-42', '4242 4242 42'],
  ['378282246310005', '3782 822463 10005'],
  ['4242 ', '4242'],
  ['', ''],
])('groups the card number "%s" as "%s"', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

test.each([
  ['5555 5555 5555 4444', '5555555555554444'],
  ['3782 822463 10005', '378282246310005'],
])('accepts the card number "%s"', (text, expectedDigits) => {
  expect(parseCardNumber(text)).toEqual({ value: expectedDigits });
});

test.each(['4242 4242 4242 4241', '4242'])('rejects the card number "%s"', (text) => {
  expect(parseCardNumber(text)).toEqual({ error: 'invalid_card_number' });
});

test.each([
  ['4242 4242 4242 4242', true],
  ['3782 822463 10005', true],
  ['4242 4242 4242 42', false],
  ['4242 4242 4242 4241', false],
])('the card number "%s" is complete: %s', (text, expectedResult) => {
  expect(isCompleteCardNumber(text)).toBe(expectedResult);
});

test.each([...EXPIRY_CASES, ['2029-08', '08/29']])(
  'formats the pasted expiry "%s" as "%s"',
  (text, expectedText) => {
    expect(formatExpiry(text)).toBe(expectedText);
  },
);

test.each(EXPIRY_CASES)('formats the typed expiry "%s" as "%s"', (keys, expectedText) => {
  const text = [...keys].reduce((typedText, key) => formatExpiry(typedText + key), '');

  expect(text).toBe(expectedText);
});

test('lets backspace remove the slash of an expiry', () => {
  expect(formatExpiry('08')).toBe('08');
});

test('accepts a card in its last month', () => {
  expect(parseExpiry(dayjs().format('MM/YY'))).toHaveProperty('value');
});

test('rejects a card that expired last month', () => {
  const expiry = dayjs().subtract(1, 'month').format('MM/YY');

  expect(parseExpiry(expiry)).toEqual({ error: 'expired_card' });
});

test('rejects an expiry without a year', () => {
  expect(parseExpiry('08/')).toEqual({ error: 'invalid_card_expiry' });
});

test('rejects a security code of two digits', () => {
  expect(parseSecurityCode('12')).toEqual({ error: 'invalid_security_code' });
});
