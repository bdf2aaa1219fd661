import { useState } from 'react';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';
import { Button, SegmentedControl } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import OfferCard from './OfferCard';
import { isBestOffer, sortOffers } from './offerSorting';

// Every mounted card renders again with each new offer and each tick of the clock.
const PAGE_SIZE = 10;

export default function OfferList({ job, offers, nowMs }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [order, setOrder] = useState('arrival');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleOffers = sortOffers(offers, order).slice(0, visibleCount);
  const arrivalLabel = job.type === 'emergency' ? t('offers.fastest') : t('offers.earliest');
  const orders = [
    { value: 'arrival', label: arrivalLabel, tone: 'success' },
    { value: 'price', label: t('offers.cheapest'), tone: 'primary' },
    { value: 'rating', label: t('offers.bestRated') },
  ];

  return (
    <>
      {offers.length > 1 && <SegmentedControl options={orders} value={order} onChange={setOrder} />}
      {visibleOffers.map((offer) => (
        <Animated.View key={offer.id} entering={isMotionReduced ? undefined : FadeInDown}>
          <OfferCard
            offer={offer}
            badges={orders.filter(({ value, tone }) => tone && isBestOffer(offer, offers, value))}
            nowMs={nowMs}
            canAccept={job.allowedActions.includes('accept_offer')}
          />
        </Animated.View>
      ))}
      {offers.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
