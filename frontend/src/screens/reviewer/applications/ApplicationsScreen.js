import { useState } from 'react';
import FilteredListScreen from '../../../components/approvals/FilteredListScreen';
import { EmptyState } from '../../../components/ui';
import { useApplicationQueue, useQueueCounts } from '../../../hooks/approvalHooks';
import { useTranslation } from '../../../i18n';
import { formatInteger } from '../../../utils/numberFormat';
import ApplicationCard from './ApplicationCard';

const APPLICATION_KINDS = ['initial', 'change', 'mechanic'];

export default function ApplicationsScreen({ navigation }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(null);
  const [search, setSearch] = useState('');
  const queueQuery = useApplicationQueue({ kind, search });
  const counts = useQueueCounts({ kind, search });
  const totalCount = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);

  function buildOption(value, label, count) {
    return { value, label: counts ? `${label} ${formatInteger(count)}` : label };
  }

  const options = [
    buildOption(null, t('reviewer.all'), totalCount),
    ...APPLICATION_KINDS.map((value) =>
      buildOption(value, t(`reviewer.kindFilters.${value}`), counts?.[value]),
    ),
  ];

  function openCase(applicationId) {
    navigation.navigate('ApplicationCase', { applicationId, queueKind: kind });
  }

  return (
    <FilteredListScreen
      title={t('reviewer.applications')}
      subtitle={totalCount > 0 && t('reviewer.waitingCount', { count: totalCount })}
      filter={{ options, value: kind, onChange: setKind }}
      search={search}
      onSearch={setSearch}
      query={queueQuery}
      renderItem={(item) => (
        <ApplicationCard application={item} onPress={() => openCase(item.id)} />
      )}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('reviewer.queueEmptyTitle')}
          message={t('reviewer.queueEmptyMessage')}
        />
      }
    />
  );
}
