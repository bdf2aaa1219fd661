import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, ListRow } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatShortDate } from '../../../utils/dateFormat';
import { getJobTitle } from '../../../utils/jobLabels';
import { formatCents } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

const STATE_TILES = {
  released: { icon: 'checkmark', tone: 'success' },
  held: { icon: 'lock-closed', tone: 'primary' },
  disputed: { icon: 'alert-circle', tone: 'error' },
  refunded: { icon: 'arrow-undo', tone: 'neutral' },
};

function describeState({ state, refundedCents, needsStatement }, t) {
  if (refundedCents > 0) return t('payouts.refunded', { amount: formatCents(refundedCents) });
  return needsStatement ? t('payouts.needsStatement') : t(`payouts.states.${state}`);
}

export default function PayoutRow({ payout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      {...STATE_TILES[payout.state]}
      title={getJobTitle({ type: payout.jobType, category: payout.category })}
      subtitle={joinDetails(formatShortDate(payout.bookedAt), describeState(payout, t))}
      right={
        <AppText variant="bodyStrong" isMuted={payout.state === 'refunded'} style={styles.amount}>
          {formatCents(payout.amountCents)}
        </AppText>
      }
      onPress={() => navigation.navigate('Job', { jobId: payout.jobId })}
    />
  );
}

// Amounts stay in one column when a narrow row moves one below its title.
const styles = StyleSheet.create({ amount: { marginLeft: 'auto' } });
