import { PlaceholderScreen } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { useApplicant } from '../useApplicant';
import CertificateForm from './CertificateForm';

/**
 * Adds a document for `requirement` to the draft, or changes the one at `index`. It starts with
 * the file `media` if that is given, and with empty dates if `needsNewDates` is set.
 */
export default function CertificateFormScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { applicant, query } = useApplicant();
  const title = t(`certificateKinds.${params.requirement.kind}`);

  if (!applicant) return <PlaceholderScreen title={title} query={query} />;
  return <CertificateForm {...params} title={title} applicant={applicant} />;
}
