import { useTranslation } from '../../i18n';
import { getDisputeReasonLabel } from '../../utils/disputeLabels';
import { joinDetails } from '../../utils/text';
import { ListCard } from '../ui';
import DisputeStatement from './DisputeStatement';

/** Both sides' statements. `children` are further rows. */
export default function DisputeStatementsCard({ dispute, children }) {
  const { t } = useTranslation();
  const reason = getDisputeReasonLabel(dispute.reason);
  const isEscalation = dispute.openedBy === 'system';

  return (
    <ListCard>
      {isEscalation && <DisputeStatement label={reason} text={t('disputes.stalledMessage')} />}
      <DisputeStatement
        label={joinDetails(t('disputes.driver'), !isEscalation && reason)}
        text={dispute.driverStatement}
      />
      <DisputeStatement label={t('disputes.workshop')} text={dispute.workshopStatement} />
      {children}
    </ListCard>
  );
}
