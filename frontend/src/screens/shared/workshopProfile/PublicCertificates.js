import { View } from 'react-native';
import { Icon, ListCard, ListRow, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { CERTIFICATE_ICONS, getCertificateTitle } from '../../../utils/certificateLabels';
import { formatWithPattern } from '../../../utils/dateFormat';

/** What drivers see of a workshop's verified certificates. */
export default function PublicCertificates({ certificates }) {
  const { t } = useTranslation();

  function describeDates({ issuedOn, expiresOn }) {
    return expiresOn
      ? t('workshops.validUntil', { month: formatWithPattern(expiresOn, 'MMM YYYY') })
      : t('workshops.issuedIn', { year: formatWithPattern(issuedOn, 'YYYY') });
  }

  const verifiedMark = (
    <View accessible role="img" aria-label={t('verdicts.verified')}>
      <Icon name="shield-checkmark" size={18} color={colors.successFill} />
    </View>
  );

  if (certificates.length === 0) return null;
  return (
    <Section title={t('workshops.certificates')}>
      <ListCard>
        {certificates.map((certificate) => (
          <ListRow
            key={certificate.id}
            icon={CERTIFICATE_ICONS[certificate.kind]}
            tone="success"
            title={getCertificateTitle(certificate)}
            subtitle={describeDates(certificate)}
            right={verifiedMark}
          />
        ))}
      </ListCard>
    </Section>
  );
}
