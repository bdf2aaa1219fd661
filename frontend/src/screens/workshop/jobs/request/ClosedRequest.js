import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, ListCard, Screen } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import DriverRequestCard from '../DriverRequestCard';
import RequestHeader from './RequestHeader';

// A request that is lost while still `requested` has moved out of the workshop's reach.
const STATUS_ICONS = {
  requested: 'location',
  booked: 'people',
  cancelled: 'close-circle',
  expired: 'hourglass',
};

/** A request that the workshop can no longer win. */
export default function ClosedRequest({ job, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <Button
      label={t('workshopJobs.request.showOpenRequests')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  );

  return (
    <Screen header={<RequestHeader job={job} />} footer={footer} onRefresh={onRefresh}>
      <ListCard>
        <EmptyState
          icon={STATUS_ICONS[job.status]}
          tone="neutral"
          title={t(`workshopJobs.closedTitles.${job.status}`)}
          message={t(`workshopJobs.closedMessages.${job.status}`)}
        />
      </ListCard>
      <DriverRequestCard job={job} />
    </Screen>
  );
}
