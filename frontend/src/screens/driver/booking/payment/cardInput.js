/** Formats and reads card fields as people type them. `error` is a key of `fieldErrors`. */
import { getServerTimeMs } from '../../../../stores/serverClockStore';

const MIN_NUMBER_LENGTH = 13;
const MAX_NUMBER_LENGTH = 19;
const AMERICAN_EXPRESS_GROUPS = /^(3[47]\d{0,2})(\d{0,6})(\d*)$/;
// Some autofill services supply "2029-08".
const YEAR_FIRST_EXPIRY = /^(20\d\d)[-/](\d\d)$/;
const EXPIRY_PARTS = /^(1[0-2]|0?[1-9]|0)(\D*)(20\d{0,2}|\d{0,2})/;

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

function hasValidLuhnChecksum(digits) {
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
  return checksum % 10 === 0;
}

export function formatCardNumber(text) {
  const digits = extractDigits(text).slice(0, MAX_NUMBER_LENGTH);
  const groups = digits.match(AMERICAN_EXPRESS_GROUPS)?.slice(1) ?? digits.match(/\d{0,4}/g);
  return groups.filter(Boolean).join(' ');
}

/** @returns {{ value: string } | { error: string }} */
export function parseCardNumber(text) {
  const digits = extractDigits(text);
  if (digits === '') return { error: 'required' };
  const isValid = digits.length >= MIN_NUMBER_LENGTH && hasValidLuhnChecksum(digits);
  return isValid ? { value: digits } : { error: 'invalid_card_number' };
}

/** A shorter prefix of a card number can have a valid checksum too. */
export function isCompleteCardNumber(text) {
  const digits = extractDigits(text);
  const expectedLength = AMERICAN_EXPRESS_GROUPS.test(digits) ? 15 : 16;
  return digits.length === expectedLength && hasValidLuhnChecksum(digits);
}

/** Turns "829", "8.29" and "08/2029" into "08/29". It adds no slash that backspace would restore. */
export function formatExpiry(text) {
  const match = text.trimStart().replace(YEAR_FIRST_EXPIRY, '$2/$1').match(EXPIRY_PARTS);
  if (!match) return '';
  const [, month, separator, year] = match;
  const paddedMonth = month.padStart(2, '0');
  if (month === '0') return month;
  if (separator || year) return `${paddedMonth}/${year.length === 4 ? year.slice(2) : year}`;
  return month === '1' ? month : paddedMonth;
}

/** @returns {{ value: { expiryMonth: number, expiryYear: number } } | { error: string }} */
export function parseExpiry(text) {
  if (text === '') return { error: 'required' };
  const match = text.match(/^(\d\d)\/(\d\d)$/);
  if (!match) return { error: 'invalid_card_expiry' };
  const expiryMonth = Number(match[1]);
  const expiryYear = 2000 + Number(match[2]);
  const startOfNextMonth = new Date(expiryYear, expiryMonth);
  if (startOfNextMonth <= getServerTimeMs()) return { error: 'expired_card' };
  return { value: { expiryMonth, expiryYear } };
}

export function formatSecurityCode(text) {
  return extractDigits(text).slice(0, 4);
}

/** @returns {{ value: string } | { error: string }} */
export function parseSecurityCode(text) {
  if (text === '') return { error: 'required' };
  return text.length >= 3 ? { value: text } : { error: 'invalid_security_code' };
}

/** Returns the argument of `adapters.tokeniseCard` for valid form values. */
export function buildCard({ number, expiry, securityCode }) {
  return { number: parseCardNumber(number).value, ...parseExpiry(expiry).value, securityCode };
}
