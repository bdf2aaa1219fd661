import { useState } from 'react';
import { StyleSheet } from 'react-native';
import SectionedQueryList from '../../../components/SectionedQueryList';
import {
  Column,
  EmptyState,
  ErrorNotice,
  HeroStatusBar,
  Screen,
  SegmentedControl,
} from '../../../components/ui';
import { usePayouts, usePayoutTotals } from '../../../hooks/payoutHooks';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { formatWithPattern } from '../../../utils/dateFormat';
import PayoutRow from './PayoutRow';
import PayoutsHero from './PayoutsHero';

const FILTERS = ['all', 'released', 'held', 'disputed'];

function renderPayout(payout) {
  return <PayoutRow payout={payout} />;
}

function groupByMonth(payouts) {
  const sections = [];
  for (const payout of payouts) {
    const month = formatWithPattern(payout.bookedAt, 'MMMM YYYY');
    if (sections.at(-1)?.key !== month) {
      sections.push({ key: month, title: month, items: [], renderItem: renderPayout });
    }
    sections.at(-1).items.push(payout);
  }
  return sections;
}

export default function PayoutsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const payoutsQuery = usePayouts(filter);
  const totalsQuery = usePayoutTotals();
  const refetchPayouts = () => Promise.all([payoutsQuery.refetch(), totalsQuery.refetch()]);

  const header = (
    <Column style={styles.header}>
      <PayoutsHero totals={totalsQuery.data} />
      {payoutsQuery.data && !totalsQuery.data && <ErrorNotice error={totalsQuery.error} />}
      <SegmentedControl
        options={FILTERS.map((value) => ({ value, label: t(`payouts.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </Column>
  );

  return (
    <Screen header={<HeroStatusBar />} isScrollable={false}>
      <SectionedQueryList
        query={{ ...payoutsQuery, refetch: refetchPayouts }}
        sections={groupByMonth(payoutsQuery.data ?? [])}
        header={header}
        empty={
          <EmptyState
            icon="wallet"
            title={t(`payouts.emptyTitles.${filter}`)}
            message={t(`payouts.emptyMessages.${filter}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginVertical: spacing.sm } });
