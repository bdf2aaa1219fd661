import { getCategoryLabel } from '../../../utils/jobLabels';

export function formatAddress({ address, pin }) {
  return `${address}, ${pin.postcode} ${pin.city}`;
}

export function formatServices({ services }) {
  return services.map(getCategoryLabel).join(', ');
}
