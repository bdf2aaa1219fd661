import { useNavigation } from '@react-navigation/native';
import PriceBreakdown from '../../../../components/job/PriceBreakdown';
import { Button, ListRow, Notice, Screen } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatDayAndTime } from '../../../../utils/dateFormat';
import { formatDeadline } from '../../../../utils/dateLabels';
import { formatMinutes } from '../../../../utils/numberFormat';
import DriverRequestCard from '../DriverRequestCard';
import RequestHeader from './RequestHeader';
import WithdrawOfferButton from './WithdrawOfferButton';

export default function SentOffer({ job, offer, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timing = offer.slotStart
    ? formatDayAndTime(offer.slotStart)
    : t('workshopJobs.offer.arrival', { duration: formatMinutes(offer.etaMin) });

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('workshopJobs.offer.replace')}
        onPress={() => navigation.navigate('SendOffer', { jobId: job.id })}
      />
      <WithdrawOfferButton offer={offer} />
    </>
  );

  return (
    <Screen header={<RequestHeader job={job} />} footer={footer} onRefresh={onRefresh}>
      <Notice
        tone="warning"
        icon="hourglass"
        title={t('workshopJobs.offer.waiting')}
        message={t('workshopJobs.offer.bindingUntil', { time: formatDeadline(offer.expiresAt) })}
      />
      <PriceBreakdown
        offer={offer}
        header={
          <ListRow
            icon={offer.slotStart ? 'calendar' : 'time'}
            title={timing}
            subtitle={offer.note}
          />
        }
      />
      <DriverRequestCard job={job} />
    </Screen>
  );
}
