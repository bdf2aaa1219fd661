import { formatKilometres } from '../../../utils/numberFormat';
import { formatAddress, formatServices } from '../../../utils/workshopLabels';

const FIELD_FORMATTERS = {
  name: ({ name }) => name,
  address: formatAddress,
  services: formatServices,
  radius: ({ radiusKm }) => formatKilometres(radiusKm),
  phone: ({ phone }) => phone,
  description: ({ description }) => description,
};

/** Returns `{ field, before, after }` for each changed detail other than the pin. */
export function listChangedDetails(application) {
  return Object.entries(FIELD_FORMATTERS)
    .map(([field, formatField]) => ({
      field,
      before: formatField(application.previousDetails),
      after: formatField(application),
    }))
    .filter(({ before, after }) => before !== after);
}
