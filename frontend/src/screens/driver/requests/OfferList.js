import { useState } from 'react';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';
import { SegmentedControl } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import OfferCard from './OfferCard';
import { isBestOffer, sortOffers } from './offerSorting';

export default function OfferList({ job, offers, nowMs }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [order, setOrder] = useState('arrival');
  const arrivalLabel = job.type === 'emergency' ? t('offers.fastest') : t('offers.earliest');
  const orders = [
    { value: 'arrival', label: arrivalLabel, tone: 'success' },
    { value: 'price', label: t('offers.cheapest'), tone: 'primary' },
    { value: 'rating', label: t('offers.bestRated') },
  ];

  return (
    <>
      {offers.length > 1 && <SegmentedControl options={orders} value={order} onChange={setOrder} />}
      {sortOffers(offers, order).map((offer) => (
        <Animated.View key={offer.id} entering={isMotionReduced ? undefined : FadeInDown}>
          <OfferCard
            offer={offer}
            badges={orders.filter(({ value, tone }) => tone && isBestOffer(offer, offers, value))}
            nowMs={nowMs}
            canAccept={job.allowedActions.includes('accept_offer')}
          />
        </Animated.View>
      ))}
    </>
  );
}
