import { getCategoryLabel } from './jobLabels';
import { formatKilometres } from './numberFormat';
import { joinDetails } from './text';

export function formatAddress({ address, postcode, city }) {
  return `${address}, ${postcode} ${city}`;
}

export function formatServices({ services }) {
  return services.map(getCategoryLabel).join(', ');
}

export function formatServicesAndRadius(details) {
  return joinDetails(formatServices(details), formatKilometres(details.radiusKm));
}
