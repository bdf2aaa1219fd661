import { StyleSheet } from 'react-native';
import ChatButton from '../../../../components/chat/ChatButton';
import { Button, Row } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';

export default function TrackingActions({ job, onOpenJob }) {
  const { t } = useTranslation();
  return (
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
  );
}

const styles = StyleSheet.create({ button: { minWidth: '45%' } });
