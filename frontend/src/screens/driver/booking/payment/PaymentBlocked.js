import { Button, EmptyState, Screen } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';

const REASON_ICONS = {
  expired: 'time',
  withdrawn: 'close-circle',
  superseded: 'swap-horizontal',
  unavailable: 'card',
};

/** Says why an offer cannot be paid for. `reason` is its status, or "unavailable". */
export default function PaymentBlocked({ reason, onClose }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('payment.title')}
      footer={<Button label={t('payment.backToRequest')} onPress={onClose} />}
    >
      <EmptyState
        icon={REASON_ICONS[reason]}
        tone="warning"
        title={t(`payment.blockedTitles.${reason}`)}
        message={t('payment.nothingCharged')}
      />
    </Screen>
  );
}
