import { useForm } from 'react-hook-form';
import {
  DiscardGuard,
  ErrorNotice,
  FooterNote,
  FormField,
  Notice,
  Screen,
} from '../../../../components/ui';
import { useScrollToEnd } from '../../../../hooks/useScrollToEnd';
import { useSubmitOffer } from '../../../../hooks/workshopJobHooks';
import { useTranslation } from '../../../../i18n';
import { showToast } from '../../../../stores/toastStore';
import { applyFieldErrors } from '../../../../utils/forms';
import { playSuccessHaptic } from '../../../../utils/haptics';
import { formatCents } from '../../../../utils/numberFormat';
import DriverRequestCard from '../DriverRequestCard';
import EtaFields from './EtaFields';
import { buildFormValues, buildOfferRequest } from './offerValues';
import PriceFields from './PriceFields';
import RequestHeader from './RequestHeader';
import SendOfferButton from './SendOfferButton';
import SlotFields from './SlotFields';

const MAX_NOTE_LENGTH = 120;

/** A whole screen: the request, and the form that sends or replaces the workshop's offer. */
export default function OfferForm({ job, onSent }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: buildFormValues(job) });
  const { scrollRef, scrollToEnd } = useScrollToEnd();
  const previousOffer = job.offers.at(-1);
  const mutation = useSubmitOffer(job.id, {
    onSuccess() {
      playSuccessHaptic();
      showToast(t('workshopJobs.offer.sent'));
    },
  });

  function sendOffer(values) {
    mutation.mutate(buildOfferRequest(job, values), {
      onSuccess: onSent,
      onError: (error) => applyFieldErrors(form, error),
    });
  }

  function revealErrors(errors) {
    // An invalid amount takes the focus, which reveals it.
    if (!errors.partsCents && !errors.labourCents) scrollToEnd();
  }

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <FooterNote>{t(`workshopJobs.offerTerms.${job.type}`)}</FooterNote>
      <SendOfferButton
        control={form.control}
        isBusy={mutation.isPending}
        onPress={form.handleSubmit(sendOffer, revealErrors)}
      />
    </>
  );

  return (
    <Screen header={<RequestHeader job={job} />} footer={footer} scrollRef={scrollRef}>
      {previousOffer && (
        <Notice
          message={t(`workshopJobs.previousOffer.${previousOffer.status}`, {
            amount: formatCents(previousOffer.totalCents),
          })}
        />
      )}
      <DriverRequestCard job={job} />
      <PriceFields form={form} />
      {job.type === 'emergency' ? (
        <EtaFields control={form.control} />
      ) : (
        <SlotFields control={form.control} job={job} />
      )}
      <FormField
        control={form.control}
        name="note"
        label={t('workshopJobs.offer.note')}
        placeholder={t('workshopJobs.optional')}
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="done"
      />
      <DiscardGuard isDirty={form.formState.isDirty} mutation={mutation} />
    </Screen>
  );
}
