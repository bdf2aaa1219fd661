import { FormField, Icon, Row } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { buildParserRules } from '../../../../utils/forms';
import CardField from './CardField';
import {
  formatCardNumber,
  formatExpiry,
  formatSecurityCode,
  parseCardNumber,
  parseExpiry,
  parseSecurityCode,
} from './cardInput';

export default function CardFields({ control, isReadOnly }) {
  const { t } = useTranslation();
  const sharedProps = { as: CardField, control, readOnly: isReadOnly };

  return (
    <>
      <FormField
        {...sharedProps}
        name="number"
        label={t('payment.cardNumber')}
        autoComplete="cc-number"
        formatText={formatCardNumber}
        rules={buildParserRules(parseCardNumber)}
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
          rules={buildParserRules(parseExpiry)}
          flex={1}
        />
        <FormField
          {...sharedProps}
          name="securityCode"
          label={t('payment.securityCode')}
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
