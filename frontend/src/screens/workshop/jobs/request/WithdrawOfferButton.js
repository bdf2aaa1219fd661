import { Button, ConfirmSheet } from '../../../../components/ui';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useWithdrawOffer } from '../../../../hooks/workshopJobHooks';
import { useTranslation } from '../../../../i18n';

export default function WithdrawOfferButton({ offer }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const mutation = useWithdrawOffer(offer);

  return (
    <>
      <Button
        variant="dangerText"
        label={t('workshopJobs.offer.withdraw')}
        onPress={confirmation.onOpen}
      />
      <ConfirmSheet
        {...confirmation}
        title={t('workshopJobs.offer.withdrawTitle')}
        message={t('workshopJobs.offer.withdrawMessage')}
        confirmLabel={t('workshopJobs.offer.withdrawConfirm')}
        mutation={mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: confirmation.onClose })}
      />
    </>
  );
}
