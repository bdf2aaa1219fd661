import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import AddressStep from './AddressStep';
import BusinessStep from './BusinessStep';
import DocumentsStep from './DocumentsStep';
import ServicesStep from './ServicesStep';
import SummaryStep from './SummaryStep';

const STEPS = [
  { name: 'business', Step: BusinessStep, fields: ['name', 'description', 'phone'] },
  { name: 'address', Step: AddressStep, fields: ['address', 'postcode', 'pin', 'radiusKm'] },
  { name: 'services', Step: ServicesStep, fields: ['services'] },
  { name: 'documents', Step: DocumentsStep, fields: [] },
  { name: 'summary', Step: SummaryStep, fields: [] },
];
// An approved workshop changes these in its settings, without a review.
const INITIAL_ONLY_FIELDS = ['description', 'phone', 'radiusKm'];
// The back button and Android's back dispatch the first, and the swipe on iOS the second.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Shows the steps in order until the summary is reached. From then on, each step returns to it. */
export default function ApplicationSteps({ applicant, isClosing, onClose }) {
  const { draft, workshop, application, allowedKind, updateDraft } = applicant;
  const navigation = useNavigation();
  const [serverError, setServerError] = useState(null);
  const hasSeenSummary = draft.hasSeenSummary || Boolean(application ?? workshop);
  const stepName = draft.stepName ?? (hasSeenSummary ? 'summary' : 'business');
  const index = STEPS.findIndex(({ name }) => name === stepName);
  const { Step, fields } = STEPS[index];
  const returnsToSummary = hasSeenSummary && stepName !== 'summary';
  const previousStep = hasSeenSummary ? null : STEPS[index - 1];
  const previousName = returnsToSummary ? 'summary' : previousStep?.name;

  function openStep(name, error = null) {
    setServerError(error);
    updateDraft({ stepName: name, hasSeenSummary: hasSeenSummary || name === 'summary' });
  }

  function openStepWithError(error) {
    const invalidStep = STEPS.find((step) => step.fields.some((field) => error.fields?.[field]));
    if (invalidStep) openStep(invalidStep.name, error);
  }

  usePreventRemove(Boolean(previousName) && !isClosing, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? openStep(previousName) : navigation.dispatch(action),
  );

  const step = {
    name: stepName,
    number: index + 1,
    count: STEPS.length,
    fields: fields.filter(
      (name) => allowedKind === 'initial' || !INITIAL_ONLY_FIELDS.includes(name),
    ),
    serverError,
    returnsToSummary,
    closeForm: onClose,
    openStep,
    openStepWithError,
    openNextStep: () => openStep(returnsToSummary ? 'summary' : STEPS[index + 1].name),
  };
  return <Step applicant={applicant} step={step} />;
}
