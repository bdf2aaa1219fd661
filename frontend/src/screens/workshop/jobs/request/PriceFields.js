import { FormField, Row } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { buildParserRules } from '../../../../utils/forms';
import { formatCentsInput } from '../../../../utils/numberFormat';
import { parseCents } from '../../../../utils/numberInput';
import { parsePartsCents } from './offerValues';

const PARTS_RULES = buildParserRules(parsePartsCents);
const LABOUR_RULES = buildParserRules(parseCents);
const AMOUNT_PROPS = { inputMode: 'decimal', suffix: '€', maxLength: 12, flex: 1 };

export default function PriceFields({ form }) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <FormField
        {...AMOUNT_PROPS}
        control={form.control}
        name="partsCents"
        rules={PARTS_RULES}
        label={t('jobs.parts')}
        placeholder={formatCentsInput(0)}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('labourCents')}
      />
      <FormField
        {...AMOUNT_PROPS}
        control={form.control}
        name="labourCents"
        rules={LABOUR_RULES}
        label={t('jobs.labour')}
        enterKeyHint="done"
      />
    </Row>
  );
}
