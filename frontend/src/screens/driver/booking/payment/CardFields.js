import { FormField, Icon, Row } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { buildParserRules } from '../../../../utils/forms';
import CardField from './CardField';
import {
  formatCardNumber,
  formatExpiry,
  formatSecurityCode,
  isCompleteCardNumber,
  parseCardNumber,
  parseExpiry,
  parseSecurityCode,
} from './cardInput';

export default function CardFields({ form, isReadOnly }) {
  const { t } = useTranslation();
  const sharedProps = { as: CardField, control: form.control, readOnly: isReadOnly };

  // The numeric keypad of iOS has no key that moves to the next field.
  const numberRules = {
    ...buildParserRules(parseCardNumber),
    onChange: ({ target }) => isCompleteCardNumber(target.value) && form.setFocus('expiry'),
  };
  const expiryRules = {
    ...buildParserRules(parseExpiry),
    onChange: ({ target }) => parseExpiry(target.value).value && form.setFocus('securityCode'),
  };

  return (
    <>
      <FormField
        {...sharedProps}
        name="number"
        label={t('payment.cardNumber')}
        placeholder="1234 5678 9012 3456"
        autoComplete="cc-number"
        formatText={formatCardNumber}
        rules={numberRules}
        right={<Icon name="card-outline" size={22} />}
      />
      <Row align="flex-start">
        <FormField
          {...sharedProps}
          name="expiry"
          label={t('payment.expiry')}
          placeholder={t('payment.expiryPlaceholder')}
          autoComplete="cc-exp"
          formatText={formatExpiry}
          rules={expiryRules}
          flex={1}
        />
        <FormField
          {...sharedProps}
          name="securityCode"
          label={t('payment.securityCode')}
          placeholder="123"
          autoComplete="cc-csc"
          secureTextEntry
          formatText={formatSecurityCode}
          rules={buildParserRules(parseSecurityCode)}
          flex={1}
        />
      </Row>
    </>
  );
}
