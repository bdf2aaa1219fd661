import { Button, FooterNote, Section } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import DocumentList from '../documents/DocumentList';
import OptionalDocuments from '../documents/OptionalDocuments';
import { useDocuments } from '../documents/useDocuments';
import StepScreen from './StepScreen';

export default function DocumentsStep({ applicant, step }) {
  const { t } = useTranslation();
  const documents = useDocuments(applicant);
  const { problemCount, isComplete } = documents;

  const footer = (
    <>
      {problemCount > 0 && (
        <FooterNote>{t('application.documentsNeeded', { count: problemCount })}</FooterNote>
      )}
      <Button label={t('common.continue')} isDisabled={!isComplete} onPress={step.openNextStep} />
    </>
  );

  return (
    <StepScreen step={step} footer={footer}>
      <Section title={t('application.yourDocuments')}>
        <DocumentList documents={documents} />
      </Section>
      <OptionalDocuments documents={documents} />
    </StepScreen>
  );
}
