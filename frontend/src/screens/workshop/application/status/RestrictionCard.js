import { AppText, Card, Column, Notice } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatDate } from '../../../../utils/dateFormat';

/** Explains a suspension or closure. `restriction` is the result of `getRestriction`. */
export default function RestrictionCard({ restriction, applicant: { approval, application } }) {
  const { t } = useTranslation();
  const { suspension, missingKinds } = approval;
  const needsRenewal = missingKinds.length > 0 && !application;

  return (
    <Card variant="emergency">
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t(`approval.restrictions.${restriction}`)}
        </AppText>
        <AppText isMuted>{t(`approval.restrictionMessages.${restriction}`)}</AppText>
      </Column>
      {suspension && (
        <>
          <Notice
            tone="error"
            icon="chatbox-ellipses"
            title={t('approval.suspendedOn', { date: formatDate(suspension.createdAt) })}
            message={suspension.reason || t('approval.suspendedForExpiry')}
          />
          <AppText variant="bodyStrong">
            {needsRenewal ? t('approval.renewToReturn') : t('approval.reviewerReinstates')}
          </AppText>
        </>
      )}
    </Card>
  );
}
