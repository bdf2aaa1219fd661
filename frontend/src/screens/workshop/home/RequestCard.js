import { useNavigation } from '@react-navigation/native';
import { Badge, CountBadge, ListCard, ListRow, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDateWindow } from '../../../utils/dateLabels';
import { getCategoryIcon, getJobTitle, getVehicleName } from '../../../utils/jobLabels';
import { formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import { formatRequestAge } from '../jobs/requestAge';
import EmergencyRequestCard from './EmergencyRequestCard';

/** One row per request. Only an emergency that still needs an offer gets the large card. */
export default function RequestCard({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasOpenOffer } = request;
  const isEmergency = request.type === 'emergency';
  const openRequest = () => navigation.navigate('Job', { jobId: request.id });

  if (isEmergency && !hasOpenOffer) {
    return <EmergencyRequestCard request={request} onPress={openRequest} />;
  }
  return (
    <ListCard>
      <ListRow
        icon={getCategoryIcon(request.category)}
        tone={isEmergency ? 'error' : 'primary'}
        title={joinDetails(getJobTitle(request), formatKilometres(request.distanceKm))}
        subtitle={joinDetails(
          getVehicleName(request.vehicle),
          isEmergency ? formatRequestAge(request) : formatDateWindow(request),
        )}
        right={
          <Row gap="sm">
            <CountBadge count={request.unreadMessageCount} />
            <Badge
              tone={hasOpenOffer ? 'warning' : 'primary'}
              label={hasOpenOffer ? t('workshopJobs.offer.sent') : t('workshopJobs.home.new')}
            />
          </Row>
        }
        onPress={openRequest}
      />
    </ListCard>
  );
}
