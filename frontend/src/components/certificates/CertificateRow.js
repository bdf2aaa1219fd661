import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, radius, sizes } from '../../theme/tokens';
import { getCertificateTitle } from '../../utils/certificateLabels';
import { formatDate } from '../../utils/dateFormat';
import MediaThumbnail from '../media/MediaThumbnail';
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
      left={<MediaThumbnail media={media} style={styles.thumbnail} />}
      title={getCertificateTitle(certificate)}
      subtitle={date}
      right={<VerdictBadge certificate={certificate} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 34,
    height: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.small,
  },
});
