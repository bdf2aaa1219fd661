export function getAcceptedOffer(job) {
  return job.offers.find((offer) => offer.id === job.acceptedOfferId);
}
