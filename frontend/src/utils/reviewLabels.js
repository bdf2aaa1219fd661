import { translateKey } from '../i18n';
import { getCategoryLabel, SERVICE_CATEGORIES } from './jobLabels';

export function formatAddress({ address, postcode, city }) {
  return `${address}, ${postcode} ${city}`;
}

export function formatServices({ services }) {
  if (services.length === SERVICE_CATEGORIES.length) return translateKey('reviewer.allServices');
  return services.map(getCategoryLabel).join(', ');
}
