import { PlaceholderScreen } from '../../../components/ui';
import { useJob } from '../../../hooks/jobHooks';
import { useTranslation } from '../../../i18n';
import RequestNoteForm from './RequestNoteForm';

export default function RequestNoteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useJob(route.params.jobId);
  if (!query.data) return <PlaceholderScreen title={t('requests.noteTitle')} query={query} />;
  return <RequestNoteForm job={query.data} onSaved={() => navigation.goBack()} />;
}
