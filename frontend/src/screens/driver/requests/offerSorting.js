/** Each key gives a number for an offer, and the lowest comes first. */
const SORT_KEYS = {
  arrival: (offer) => offer.etaMin ?? Date.parse(offer.slotStart),
  price: (offer) => offer.totalCents,
  rating: ({ workshop }) => (workshop.ratingCount > 0 ? -workshop.ratingAvg : 0),
};

export function listOpenOffers(job, nowMs) {
  return job.offers.filter(
    (offer) => offer.status === 'open' && Date.parse(offer.expiresAt) > nowMs,
  );
}

/** Sorts by `order`, which is "arrival", "price" or "rating", and then by price. */
export function sortOffers(offers, order) {
  const getKey = SORT_KEYS[order];
  return [...offers].sort((a, b) => getKey(a) - getKey(b) || a.totalCents - b.totalCents);
}

/** Returns whether `offer` has competitors among `offers` and beats each of them in `order`. */
export function isBestOffer(offer, offers, order) {
  const getKey = SORT_KEYS[order];
  const competitors = offers.filter(({ id }) => id !== offer.id);
  return competitors.length > 0 && competitors.every((other) => getKey(offer) < getKey(other));
}
