import { Card, ListCard, ListRow, Section, Timeline } from '../../../../components/ui';
import { useCertificateRequirements } from '../../../../hooks/applicationHooks';
import { useTranslation } from '../../../../i18n';
import { CERTIFICATE_ICONS } from '../../../../utils/certificateLabels';
import { SERVICE_CATEGORIES } from '../../../../utils/jobLabels';

/** The stages of an application of `kind`, and the documents that it can require. */
export default function ApplicationOverview({ kind }) {
  const { t } = useTranslation();
  const requirements = useCertificateRequirements(kind, SERVICE_CATEGORIES).data;
  const steps = [
    { label: t(`application.overview.firstSteps.${kind}`), state: 'current' },
    { label: t('application.overview.review'), state: 'upcoming' },
    { label: t('application.overview.requests'), state: 'upcoming' },
  ];

  return (
    <>
      <Section title={t('application.overview.title')}>
        <Card>
          <Timeline steps={steps} />
        </Card>
      </Section>
      {requirements && (
        <Section title={t('application.overview.documents')}>
          <ListCard>
            {requirements
              .filter(({ isRequired }) => isRequired)
              .map((requirement) => (
                <ListRow
                  key={requirement.kind}
                  icon={CERTIFICATE_ICONS[requirement.kind]}
                  title={t(`certificateKinds.${requirement.kind}`)}
                  subtitle={t(`application.documentNames.${requirement.kind}`)}
                />
              ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
