import { AppText, ListRow } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDate } from '../../../utils/dateFormat';
import { getCategoryIcon, getCategoryLabel } from '../../../utils/jobLabels';
import { formatCents, formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

/** A completed job, or the driver's own entry if `record` has no `jobId`. */
export default function ServiceRecordRow({ record, onPress }) {
  const { t } = useTranslation();
  const { jobId, category, description, amountCents } = record;
  const details = joinDetails(formatDate(record.date), formatKilometres(record.mileageKm));
  const rowProps = jobId
    ? {
        icon: getCategoryIcon(category),
        title: category === 'other' ? t('serviceHistory.otherWork') : getCategoryLabel(category),
        subtitle: details,
      }
    : {
        icon: 'pencil',
        tone: 'neutral',
        title: description,
        subtitle: `${details}\n${t('serviceHistory.addedByYou')}`,
      };
  const amount = amountCents !== null && (
    <AppText variant="bodyStrong">{formatCents(amountCents)}</AppText>
  );
  return <ListRow {...rowProps} right={amount} onPress={onPress} />;
}
