import { useForm, useWatch } from 'react-hook-form';
import { ChipGroup, ConfirmSheet, FormField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { applyFieldErrors, REQUIRED_TEXT } from '../../../utils/forms';

const REASON_CODES = [
  'expired',
  'illegible',
  'name_differs',
  'wrong_document',
  'address_differs',
  'other',
];
const REASON_CODE_RULES = { required: 'reason_required', deps: 'reason' };
const REASON_RULES = {
  validate: (text, { reasonCode }) => reasonCode !== 'other' || REQUIRED_TEXT.validate(text),
};

/** Collects `{ reasonCode, reason }` for `mutation`, starting from `suggestion` if there is one. */
export default function RejectionSheet({ applicationKind, suggestion, mutation, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useForm({
    values: { reasonCode: suggestion?.reasonCode ?? null, reason: suggestion?.reason ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const reasonCode = useWatch({ control: form.control, name: 'reasonCode' });
  const hasPreset = reasonCode !== null && reasonCode !== 'other';

  const submitRejection = form.handleSubmit((rejection) =>
    mutation.mutate(rejection, { onError: (error) => applyFieldErrors(form, error) }),
  );

  return (
    <ConfirmSheet mutation={mutation} onConfirm={submitRejection} {...sheetProps}>
      <FormField
        as={ChipGroup}
        control={form.control}
        name="reasonCode"
        rules={REASON_CODE_RULES}
        options={REASON_CODES.map((value) => ({ value, label: t(`rejectionReasons.${value}`) }))}
        hint={
          hasPreset && t('reviewer.presetHint', { text: t(`rejectionExplanations.${reasonCode}`) })
        }
      />
      <FormField
        control={form.control}
        name="reason"
        rules={REASON_RULES}
        label={
          applicationKind === 'mechanic'
            ? t('reviewer.mechanicReasonLabel')
            : t('reviewer.reasonLabel')
        }
        placeholder={hasPreset ? t('reviewer.optional') : undefined}
        maxLength={500}
        multiline
      />
    </ConfirmSheet>
  );
}
