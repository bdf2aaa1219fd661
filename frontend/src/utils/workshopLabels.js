import { translateKey } from '../i18n';
import { getCategoryLabel, SERVICE_CATEGORIES } from './jobLabels';
import { formatInteger, formatRating } from './numberFormat';

export function formatAddress({ address, postcode, city }) {
  return `${address}, ${postcode} ${city}`;
}

export function formatServices({ services }) {
  if (services.length === SERVICE_CATEGORIES.length) return translateKey('reviewer.allServices');
  return services.map(getCategoryLabel).join(', ');
}

/** "4.8 (212)" */
export function formatRatingSummary({ ratingAvg, ratingCount }) {
  return `${formatRating(ratingAvg)} (${formatInteger(ratingCount)})`;
}
