import { StyleSheet } from 'react-native';
import ChatButton from '../../../../components/chat/ChatButton';
import { Button, Notice, Row } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatCents } from '../../../../utils/numberFormat';
import BookedWorkshopRow from '../BookedWorkshopRow';
import TrackingProgress from './TrackingProgress';

/** The part of the tracking sheet that does not depend on the mechanic's position. */
export default function TrackingSummary({ job, onOpenJob }) {
  const { t } = useTranslation();
  return (
    <>
      <TrackingProgress status={job.status} />
      <BookedWorkshopRow job={job} />
      <Notice
        tone="success"
        icon="lock-closed"
        title={t('tracking.heldTitle', { amount: formatCents(job.payment.amountCents) })}
        message={t('tracking.heldMessage')}
      />
      <Row wrap gap="sm" align="stretch">
        <Button
          variant="secondary"
          flex={1}
          label={t('tracking.jobDetails')}
          style={styles.button}
          onPress={onOpenJob}
        />
        <ChatButton flex={1} jobId={job.id} workshopId={job.workshop.id} style={styles.button} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { minWidth: '45%' } });
