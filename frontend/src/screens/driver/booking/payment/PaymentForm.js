import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import OfferSummary from '../../../../components/job/OfferSummary';
import { AppText, Button, Icon, Row, Screen } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { colors } from '../../../../theme/tokens';
import { formatCents } from '../../../../utils/numberFormat';
import CardFields from './CardFields';
import PaymentErrorNotice from './PaymentErrorNotice';
import PaymentHeader from './PaymentHeader';

export default function PaymentForm({ offer, form, error, isBusy, onSubmit }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const holdNote = offer.slotStart ? t('payment.serviceHoldNote') : t('payment.emergencyHoldNote');

  useEffect(() => {
    if (isBusy) Keyboard.dismiss();
  }, [isBusy]);

  function scrollToError() {
    scrollRef.current.scrollToEnd({ animated: !isMotionReduced });
  }

  const footer = (
    <>
      <Row gap="sm">
        <Icon name="lock-closed" size={18} color={colors.success} />
        <AppText variant="caption" isMuted style={styles.note}>
          {isBusy ? t('payment.authorising') : holdNote}
        </AppText>
      </Row>
      <Button
        label={t('payment.submit', { amount: formatCents(offer.totalCents) })}
        isBusy={isBusy}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <Screen header={<PaymentHeader offer={offer} />} footer={footer} scrollRef={scrollRef}>
      <OfferSummary offer={offer} />
      <CardFields form={form} isReadOnly={isBusy} />
      {error && (
        <View onLayout={scrollToError}>
          <PaymentErrorNotice error={error} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { flex: 1 } });
