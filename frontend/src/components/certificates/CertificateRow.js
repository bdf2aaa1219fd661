import { useTranslation } from '../../i18n';
import { getCertificateTitle } from '../../utils/certificateLabels';
import { formatDate } from '../../utils/dateFormat';
import DocumentThumbnail from '../media/DocumentThumbnail';
import { ListRow } from '../ui';
import VerdictBadge from './VerdictBadge';

/**
 * A `ListCard` row with a certificate's thumbnail, kind, date and verdict. Other props go to the
 * `ListRow` and replace these.
 *
 *   <CertificateRow certificate={certificate} onPress={openViewer} />
 */
export default function CertificateRow({ certificate, ...rowProps }) {
  const { t } = useTranslation();
  const { issuedOn, expiresOn, media } = certificate;
  const date = expiresOn
    ? t('certificates.validUntil', { date: formatDate(expiresOn) })
    : t('certificates.issuedOn', { date: formatDate(issuedOn) });
  return (
    <ListRow
      left={<DocumentThumbnail media={media} />}
      title={getCertificateTitle(certificate)}
      subtitle={date}
      right={<VerdictBadge certificate={certificate} />}
      {...rowProps}
    />
  );
}
