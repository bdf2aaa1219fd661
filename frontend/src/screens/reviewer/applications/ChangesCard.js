import { View } from 'react-native';
import { AppText, Card } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { getCertificateTitle } from '../../../utils/certificateLabels';
import { listChangedDetails } from './changes';

/** What differs from the approved values or the last submission. A first application has none. */
export default function ChangesCard({ application }) {
  const { t } = useTranslation();
  const isChange = application.kind === 'change';
  if (!isChange && !application.isResubmission) return null;

  const changedDetails = listChangedDetails(application);
  const newCertificates = application.certificates.filter((certificate) => certificate.isNew);
  return (
    <Card variant="tinted">
      <AppText role="heading" variant="heading">
        {isChange ? t('reviewer.requestedChanges') : t('reviewer.changesSinceSubmission')}
      </AppText>
      {changedDetails.map(({ field, before, after }) => (
        <View key={field}>
          <AppText variant="captionStrong" isMuted>
            {t(`reviewer.fields.${field}`)}
          </AppText>
          <AppText variant="bodyStrong">{after || t('reviewer.noValue')}</AppText>
          <AppText variant="caption" isMuted>
            {t('reviewer.previousValue', { value: before || t('reviewer.noValue') })}
          </AppText>
        </View>
      ))}
      {newCertificates.length > 0 && (
        <View>
          <AppText variant="captionStrong" isMuted>
            {t('reviewer.newDocumentCount', { count: newCertificates.length })}
          </AppText>
          <AppText variant="bodyStrong">
            {newCertificates.map(getCertificateTitle).join(', ')}
          </AppText>
        </View>
      )}
      {changedDetails.length === 0 && newCertificates.length === 0 && (
        <AppText isMuted>{t('reviewer.nothingNew')}</AppText>
      )}
    </Card>
  );
}
