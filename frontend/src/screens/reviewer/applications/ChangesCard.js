import { AppText, Card } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { getCertificateTitle } from '../../../utils/certificateLabels';
import { formatKilometres } from '../../../utils/numberFormat';
import { listChangedDetails } from './changedDetails';
import ChangeItem from './ChangeItem';

/** What differs from the approved values or the last submission. A first application has none. */
export default function ChangesCard({ application }) {
  const { t } = useTranslation();
  const isChange = application.kind === 'change';
  if (!isChange && !application.isResubmission) return null;

  const changedDetails = listChangedDetails(application);
  const newCertificates = application.certificates.filter((certificate) => certificate.isNew);
  const isPinMoved = application.previousPinDistanceKm > 0;
  return (
    <Card variant="tinted">
      <AppText role="heading" variant="heading">
        {isChange ? t('reviewer.requestedChanges') : t('reviewer.changesSinceSubmission')}
      </AppText>
      {changedDetails.map(({ field, before, after }) => (
        <ChangeItem
          key={field}
          label={t(`reviewer.fields.${field}`)}
          value={after || t('reviewer.noValue')}
          note={t('reviewer.previousValue', { value: before || t('reviewer.noValue') })}
        />
      ))}
      {isPinMoved && (
        <ChangeItem
          label={t('reviewer.fields.pin')}
          value={t('reviewer.pinMoved', {
            distance: formatKilometres(application.previousPinDistanceKm),
          })}
        />
      )}
      {newCertificates.length > 0 && (
        <ChangeItem
          label={t('reviewer.newDocumentCount', { count: newCertificates.length })}
          value={newCertificates.map(getCertificateTitle).join(', ')}
        />
      )}
      {changedDetails.length === 0 && !isPinMoved && newCertificates.length === 0 && (
        <AppText isMuted>{t('reviewer.nothingNew')}</AppText>
      )}
    </Card>
  );
}
