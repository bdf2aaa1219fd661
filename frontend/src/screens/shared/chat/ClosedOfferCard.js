import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatCents } from '../../../utils/numberFormat';

/** An offer whose `status` is "expired", "superseded" or "withdrawn". */
export default function ClosedOfferCard({ totalCents, status, style }) {
  const { t } = useTranslation();
  return (
    <Card style={style}>
      <Row wrap gap="xs" justify="space-between">
        <View>
          <AppText variant="caption" isMuted>
            {t('chat.offer')}
          </AppText>
          <AppText variant="heading" isMuted style={styles.amount}>
            {formatCents(totalCents)}
          </AppText>
        </View>
        <Badge tone="neutral" label={t(`chat.offerStatuses.${status}`)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { textDecorationLine: 'line-through' } });
