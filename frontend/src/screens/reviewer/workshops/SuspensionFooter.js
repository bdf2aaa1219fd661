import FieldSheet from '../../../components/FieldSheet';
import { Button, FooterNote } from '../../../components/ui';
import { useWorkshopAction } from '../../../hooks/approvalHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { showConflictToast } from '../../../utils/errorToasts';
import { REQUIRED_TEXT } from '../../../utils/forms';

const ACTION_OPTIONS = {
  suspend: { buttonVariant: 'dangerSecondary', confirmVariant: 'danger', rules: REQUIRED_TEXT },
  reinstate: { buttonVariant: 'primary', confirmVariant: 'primary' },
};

/** Suspends an approved workshop, or reinstates a suspended one. */
export default function SuspensionFooter({ workshop }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const action = workshop.status === 'suspended' ? 'reinstate' : 'suspend';
  const isAllowed = workshop.allowedActions.includes(action);
  const { buttonVariant, confirmVariant, rules } = ACTION_OPTIONS[action];
  const label = t(`reviewer.actionLabels.${action}`);
  const documents = workshop.missingKinds.map((kind) => t(`certificateKinds.${kind}`)).join(', ');

  const mutation = useWorkshopAction(workshop.id, action, {
    onSuccess: () => showToast(t(`reviewer.actionOutcomes.${action}`, { name: workshop.name })),
    onError: showConflictToast,
  });

  return (
    <>
      {!isAllowed && <FooterNote>{t('reviewer.renewalNeeded', { documents })}</FooterNote>}
      <Button
        variant={buttonVariant}
        label={label}
        isDisabled={!isAllowed}
        onPress={confirmation.onOpen}
      />
      <FieldSheet
        {...confirmation}
        variant={confirmVariant}
        title={t(`reviewer.actionTitles.${action}`)}
        message={t(`reviewer.actionMessages.${action}`)}
        confirmLabel={label}
        mutation={mutation}
        field={{
          name: 'reason',
          rules,
          label: action === 'suspend' ? t('reviewer.reasonLabel') : t('reviewer.logNoteLabel'),
          maxLength: 500,
          multiline: true,
        }}
      />
    </>
  );
}
