import { setLanguage } from '../i18n';
import { formatCents, formatCentsInput } from './numberFormat';
import { parseCents } from './numberInput';

test.each([
  ['de', '12.345,67\u00a0€'],
  ['en', '€12,345.67'],
  ['pl', '12\u00a0345,67\u00a0€'],
  ['tr', '€12.345,67'],
])('formats an amount for the language %s', async (language, expectedText) => {
  await setLanguage(language);

  expect(formatCents(1_234_567)).toBe(expectedText);
});

test.each(['de', 'en', 'pl', 'tr'])(
  'writes an amount field that parses again in %s',
  async (language) => {
    await setLanguage(language);

    expect(parseCents(formatCentsInput(123_400))).toEqual({ value: 123_400 });
  },
);
