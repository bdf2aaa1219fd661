import { Button, EmptyState, ListCard } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useAvailability } from './useAvailability';

const TILES = {
  available: { icon: 'radio', tone: 'primary' },
  unavailable: { icon: 'moon', tone: 'neutral' },
  suspended: { icon: 'pause-circle', tone: 'neutral' },
  closed: { icon: 'lock-closed', tone: 'neutral' },
};

export default function NoRequestsCard() {
  const { t } = useTranslation();
  const { availability, mutation } = useAvailability();
  return (
    <ListCard>
      <EmptyState
        {...TILES[availability]}
        title={t('workshopJobs.home.noRequests')}
        message={t(`workshopJobs.noRequests.${availability}`)}
      >
        {availability === 'unavailable' && (
          <Button
            isCompact
            label={t('workshopJobs.home.receiveRequests')}
            isBusy={mutation.isPending}
            onPress={() => mutation.mutate(true)}
          />
        )}
      </EmptyState>
    </ListCard>
  );
}
