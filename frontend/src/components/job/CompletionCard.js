import { useTranslation } from '../../i18n';
import MediaGallery from '../media/MediaGallery';
import { AppText, Card, Column } from '../ui';

/** The mechanic's note and photos. It renders nothing before the job is marked done. */
export default function CompletionCard({ job }) {
  const { t } = useTranslation();
  const needsConfirmation = job.allowedActions.includes('confirm_completion');

  if (job.completionPhotos.length === 0 && !job.completionNote) return null;
  return (
    <Card variant={needsConfirmation ? 'tinted' : 'plain'}>
      <Column gap="xxs">
        <AppText role="heading" variant="heading">
          {needsConfirmation ? t('job.checkWork') : t('job.finishedWork')}
        </AppText>
        {Boolean(job.completionNote) && (
          <AppText variant="caption" isMuted>
            {t('common.quoted', { text: job.completionNote })}
          </AppText>
        )}
      </Column>
      <MediaGallery media={job.completionPhotos} />
    </Card>
  );
}
