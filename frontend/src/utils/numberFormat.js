import { getLocale, translateKey } from '../i18n';

const FORMAT_OPTIONS = {
  currency: { style: 'currency', currency: 'EUR' },
  amountInput: { minimumFractionDigits: 2, useGrouping: false },
  integer: { maximumFractionDigits: 0 },
  distance: { maximumFractionDigits: 1 },
  rating: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
};

// Constructing an Intl.NumberFormat is slow on Hermes.
const formatters = {};

function formatNumber(value, formatName) {
  const locale = getLocale();
  const key = `${locale}:${formatName}`;
  formatters[key] ??= new Intl.NumberFormat(locale, FORMAT_OPTIONS[formatName]);
  return formatters[key].format(value);
}

export function formatCents(cents) {
  return formatNumber(cents / 100, 'currency');
}

/** Returns `cents` as the text of an amount field. */
export function formatCentsInput(cents) {
  return formatNumber(cents / 100, 'amountInput');
}

export function formatInteger(value) {
  return formatNumber(value, 'integer');
}

export function formatRating(rating) {
  return formatNumber(rating, 'rating');
}

export function formatKilometres(kilometres) {
  return translateKey('units.kilometres', { value: formatNumber(kilometres, 'distance') });
}

export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (totalMinutes <= 60) return translateKey('units.minutes', { minutes: totalMinutes });
  if (minutes === 0) return translateKey('units.hours', { hours });
  return translateKey('units.hoursAndMinutes', { hours, minutes });
}
