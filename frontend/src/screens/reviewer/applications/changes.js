import { formatKilometres } from '../../../utils/numberFormat';
import { formatAddress, formatServices } from '../../../utils/reviewLabels';

// Five decimals resolve about one metre.
const COORDINATE_DECIMALS = 5;

const FIELD_FORMATTERS = {
  name: ({ name }) => name,
  address: formatAddress,
  pin: ({ lat, lng }) => `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`,
  services: formatServices,
  radius: ({ radiusKm }) => formatKilometres(radiusKm),
  phone: ({ phone }) => phone,
  description: ({ description }) => description,
};

/** Returns `{ field, before, after }` for each detail that differs from its previous value. */
export function listChangedDetails(application) {
  return Object.entries(FIELD_FORMATTERS)
    .map(([field, formatField]) => ({
      field,
      before: formatField(application.previousDetails),
      after: formatField(application),
    }))
    .filter(({ before, after }) => before !== after);
}
