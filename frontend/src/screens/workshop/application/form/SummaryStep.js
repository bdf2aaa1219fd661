import { ListCard, ListRow, Notice, Section } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatKilometres } from '../../../../utils/numberFormat';
import { joinDetails } from '../../../../utils/text';
import { formatAddress, formatServices } from '../../../../utils/workshopLabels';
import DocumentList from '../documents/DocumentList';
import OptionalDocuments from '../documents/OptionalDocuments';
import { useDocuments } from '../documents/useDocuments';
import SubmitFooter from '../SubmitFooter';
import StepScreen from './StepScreen';

const IDENTITY_FIELDS = ['name', 'address', 'postcode'];

export default function SummaryStep({ applicant, step }) {
  const { values, workshop, allowedKind, changedFields } = applicant;
  const { t } = useTranslation();
  const documents = useDocuments(applicant);
  const isInitial = allowedKind === 'initial';
  const hasNewIdentity =
    workshop !== null && changedFields.some((name) => IDENTITY_FIELDS.includes(name));
  const contactLines = isInitial ? [values.phone, values.description].filter(Boolean) : [];
  const rows = [
    {
      name: 'business',
      icon: 'business',
      text: [values.name, ...contactLines].join('\n'),
    },
    {
      name: 'address',
      icon: 'location',
      text: joinDetails(
        formatAddress({ ...values, ...values.pin }),
        isInitial && formatKilometres(values.radiusKm),
      ),
    },
    { name: 'services', icon: 'construct', text: formatServices(values) },
  ];

  const footer = (
    <SubmitFooter applicant={applicant} documents={documents} onError={step.openStepWithError} />
  );

  return (
    <StepScreen step={step} footer={footer}>
      <ListCard>
        {rows.map(({ name, icon, text }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`application.steps.${name}`)}
            subtitle={text}
            onPress={() => step.openStep(name)}
          />
        ))}
      </ListCard>
      {hasNewIdentity && <Notice message={t('application.identityChanged')} />}
      <Section title={t('application.steps.documents')}>
        <DocumentList documents={documents} />
      </Section>
      <OptionalDocuments documents={documents} />
    </StepScreen>
  );
}
