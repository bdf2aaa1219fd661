import { useNavigation } from '@react-navigation/native';
import MediaGallery from '../../../components/media/MediaGallery';
import { ListCard, ListRow, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDateWindow } from '../../../utils/dateLabels';
import { getCategoryIcon, getJobTitle, getVehicleName } from '../../../utils/jobLabels';
import { joinDetails } from '../../../utils/text';
import ProblemChips from './ProblemChips';

/** What the driver has told the workshops, with the ways to change it. */
export default function RequestDetails({ job, hasPositionRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmergency = job.type === 'emergency';
  const hasNote = job.description !== '' || job.media.length > 0;

  return (
    <Section title={isEmergency ? t('requests.problemTitle') : t('requests.detailsTitle')}>
      {isEmergency && <ProblemChips job={job} />}
      <ListCard>
        {!isEmergency && (
          <ListRow
            icon={getCategoryIcon(job.category)}
            title={joinDetails(getJobTitle(job), getVehicleName(job.vehicle))}
            subtitle={formatDateWindow(job)}
          />
        )}
        {hasPositionRow && (
          <ListRow
            icon="location-outline"
            title={t('requests.correctPosition')}
            onPress={() => navigation.navigate('RequestPosition', { jobId: job.id })}
          />
        )}
        <ListRow
          icon="camera-outline"
          title={hasNote ? t('requests.editNote') : t('requests.addNote')}
          subtitle={job.description || t('requests.noteBenefit')}
          onPress={() => navigation.navigate('RequestNote', { jobId: job.id })}
        />
      </ListCard>
      <MediaGallery media={job.media} />
    </Section>
  );
}
