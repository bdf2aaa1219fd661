/** Reads numbers as people type them, in any language. `error` is a key of `fieldErrors`. */

const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
const DOT_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/;
const COMMA_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const SPACE_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/;
// "1.234" is 1234 in German and a mistyped 1.23 in English.
const AMBIGUOUS_AMOUNT = /^\d{1,3}[.,]\d{3}$/;
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([.,\s'’]\d{3})+)$/;

/** @returns {{ value: number } | { error: string }} */
export function parseCents(text) {
  const amount = text
    .replace(/€|euro?/gi, '')
    .trim()
    .replace(/([.,])[-–]+$/, '$1');
  if (amount === '') return { error: 'required' };
  if (AMBIGUOUS_AMOUNT.test(amount)) return { error: 'ambiguous_amount' };
  const match = [PLAIN_AMOUNT, DOT_GROUPED_AMOUNT, COMMA_GROUPED_AMOUNT, SPACE_GROUPED_AMOUNT]
    .map((pattern) => amount.match(pattern))
    .find(Boolean);
  if (!match || !/\d/.test(amount)) return { error: 'invalid_amount' };
  const [, euros, cents = ''] = match;
  return { value: Number(euros.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0')) };
}

/** @returns {{ value: number } | { error: string }} */
export function parseWholeNumber(text) {
  const number = text.replace(/km/i, '').trim();
  if (number === '') return { error: 'required' };
  if (!WHOLE_NUMBER.test(number)) return { error: 'invalid_whole_number' };
  return { value: Number(number.replace(/\D/g, '')) };
}
