import { ListCard, Section } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import MissingDocumentRow from './MissingDocumentRow';

export default function OptionalDocuments({ documents: { optionalRequirements } }) {
  const { t } = useTranslation();
  if (optionalRequirements.length === 0) return null;
  return (
    <Section title={t('application.optional')}>
      <ListCard>
        {optionalRequirements.map((requirement) => (
          <MissingDocumentRow key={requirement.kind} requirement={requirement} />
        ))}
      </ListCard>
    </Section>
  );
}
