import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { translateKey } from '../../../i18n';
import { playSuccessHaptic } from '../../../utils/haptics';
import { formatCents } from '../../../utils/numberFormat';

function describeOffer({ workshop, totalCents }) {
  return translateKey('offers.announcement', {
    name: workshop.name,
    amount: formatCents(totalCents),
  });
}

/** Announces each of `offers` that arrives while the screen is open. */
export function useOfferAnnouncements(offers) {
  const [knownIds] = useState(() => new Set(offers.map((offer) => offer.id)));

  useEffect(() => {
    const newOffers = offers.filter((offer) => !knownIds.has(offer.id));
    if (newOffers.length === 0) return;
    newOffers.forEach((offer) => knownIds.add(offer.id));
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(newOffers.map(describeOffer).join(' '));
  }, [offers, knownIds]);
}
