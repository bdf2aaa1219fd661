import { useState } from 'react';
import { EmptyState, QueryList, Screen, SegmentedControl } from '../../../components/ui';
import { useDisputes, useOpenDisputeCount } from '../../../hooks/disputeHooks';
import { useTranslation } from '../../../i18n';
import DisputeCard from './DisputeCard';

const STATUSES = ['open', 'resolved'];

export default function DisputesScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const disputesQuery = useDisputes(status);
  const openCount = useOpenDisputeCount();
  const openSummary = openCount > 0 && t('disputeQueue.summary', { total: openCount });

  return (
    <Screen
      title={t('tabs.disputes')}
      subtitle={status === 'open' ? openSummary : t('disputeQueue.latestFirst')}
      isScrollable={false}
    >
      <QueryList
        query={disputesQuery}
        header={
          <SegmentedControl
            options={STATUSES.map((value) => ({
              value,
              label: t(`disputeQueue.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(dispute) => (
          <DisputeCard
            dispute={dispute}
            onPress={() => navigation.navigate('DisputeCase', { jobId: dispute.jobId })}
          />
        )}
        empty={
          <EmptyState
            icon="flag"
            title={t(`disputeQueue.emptyTitles.${status}`)}
            message={t(`disputeQueue.emptyMessages.${status}`)}
          />
        }
      />
    </Screen>
  );
}
