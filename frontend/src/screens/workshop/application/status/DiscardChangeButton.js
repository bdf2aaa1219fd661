import { Button, ConfirmSheet } from '../../../../components/ui';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useTranslation } from '../../../../i18n';

/** Drops an unsent or rejected change, and returns to the approved details. */
export default function DiscardChangeButton({ resetDraft }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  return (
    <>
      <Button
        variant="dangerText"
        label={t('approval.discardChange')}
        onPress={confirmation.onOpen}
      />
      <ConfirmSheet
        {...confirmation}
        title={t('common.discardTitle')}
        message={t('approval.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => resetDraft({ isRejectionDismissed: true })}
      />
    </>
  );
}
