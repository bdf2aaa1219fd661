import { useState } from 'react';
import FilteredListScreen from '../../../components/approvals/FilteredListScreen';
import { EmptyState } from '../../../components/ui';
import { useWorkshopCases } from '../../../hooks/approvalHooks';
import { useTranslation } from '../../../i18n';
import WorkshopCaseCard from './WorkshopCaseCard';

const STATUSES = ['approved', 'suspended', 'pending', 'rejected'];

export default function WorkshopsScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(null);
  const [search, setSearch] = useState('');
  const workshopsQuery = useWorkshopCases({ status, search });
  const options = [
    { value: null, label: t('reviewer.all') },
    ...STATUSES.map((value) => ({ value, label: t(`reviewer.statuses.${value}`) })),
  ];

  return (
    <FilteredListScreen
      title={t('tabs.workshops')}
      subtitle={t('reviewer.newestFirst')}
      filter={{ options, value: status, onChange: setStatus }}
      search={search}
      onSearch={setSearch}
      query={workshopsQuery}
      renderItem={(workshop) => (
        <WorkshopCaseCard
          workshop={workshop}
          onPress={() => navigation.navigate('WorkshopCase', { workshopId: workshop.id })}
        />
      )}
      empty={
        <EmptyState
          icon="business"
          title={t('reviewer.workshopsEmptyTitle')}
          message={t('reviewer.workshopsEmptyMessage')}
        />
      }
    />
  );
}
