import { useController } from 'react-hook-form';
import { FieldFrame, FormField, ListCard, RadioRow, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { buildParserRules, REQUIRED_VALUE } from '../../../utils/forms';
import { parsePartialRefund } from './useDecision';

const OUTCOMES = ['release', 'refund_full', 'refund_partial'];

export default function DecisionFields({ control, totalCents }) {
  const { t } = useTranslation();
  const {
    field: { value: selectedOutcome, onChange: selectOutcome },
    fieldState: { invalid: isMissing },
  } = useController({ control, name: 'outcome', rules: REQUIRED_VALUE });

  return (
    <Section title={t('disputeCase.decision')}>
      <FieldFrame error={isMissing && t('disputeCase.outcomeRequired')}>
        <ListCard role="radiogroup" aria-label={t('disputeCase.decision')}>
          {OUTCOMES.map((outcome) => (
            <RadioRow
              key={outcome}
              title={t(`disputeCase.outcomes.${outcome}`)}
              isSelected={outcome === selectedOutcome}
              onPress={() => selectOutcome(outcome)}
            />
          ))}
        </ListCard>
      </FieldFrame>
      {selectedOutcome === 'refund_partial' && (
        <FormField
          control={control}
          name="refund"
          rules={buildParserRules((text) => parsePartialRefund(text, totalCents))}
          label={t('disputeCase.refund')}
          inputMode="decimal"
          suffix="€"
          maxLength={12}
          autoFocus
        />
      )}
    </Section>
  );
}
