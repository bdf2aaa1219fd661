import { useEffect, useRef } from 'react';
import ChatList from '../../../components/chat/ChatList';
import JobStatusBadge from '../../../components/job/JobStatusBadge';
import PushPermissionNotice from '../../../components/PushPermissionNotice';
import { EmptyState, Screen } from '../../../components/ui';
import { useRefetchAtDeadline } from '../../../hooks/jobHooks';
import { useServerTimeMs } from '../../../hooks/useServerTimeMs';
import { useTranslation } from '../../../i18n';
import { formatTime } from '../../../utils/dateFormat';
import { getJobTitle } from '../../../utils/jobLabels';
import { formatKilometres } from '../../../utils/numberFormat';
import { formatRequestCountdown } from '../../../utils/remainingTime';
import ApproximatePositionNotice from './ApproximatePositionNotice';
import CancelRequestButton from './CancelRequestButton';
import OfferList from './OfferList';
import { listOpenOffers } from './offerSorting';
import RequestDetails from './RequestDetails';
import SafetyNotice from './SafetyNotice';
import SearchCard from './SearchCard';
import { useOfferAnnouncements } from './useOfferAnnouncements';

const CLOCK_INTERVAL_MS = 5_000;

function buildHeaderTexts(t, job, offerCount, nowMs) {
  if (offerCount > 0) {
    return {
      title: t('offers.count', { count: offerCount }),
      subtitle: formatRequestCountdown(job, nowMs),
    };
  }
  return {
    title: job.type === 'emergency' ? t('home.breakdownHelp') : getJobTitle(job),
    subtitle: t('requests.sentWithin', {
      time: formatTime(job.createdAt),
      distance: formatKilometres(job.radiusKm),
    }),
  };
}

/** The driver's view of a job while it is `requested`. */
export default function OffersWaiting({ job, onRefresh }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  // A response can be newer than the clock's last tick.
  const nowMs = Math.max(useServerTimeMs(CLOCK_INTERVAL_MS), Date.parse(job.serverTime));
  const offers = listOpenOffers(job, nowMs);
  const hasOffers = offers.length > 0;
  const hasExpired = Date.parse(job.expiresAt) <= nowMs;
  const headerTexts = buildHeaderTexts(t, job, offers.length, nowMs);
  const isEditable = job.allowedActions.includes('edit_request');

  useOfferAnnouncements(offers);
  useRefetchAtDeadline({ data: job, refetch: onRefresh }, job.expiresAt);
  // The first offer must not arrive out of view.
  useEffect(() => {
    if (hasOffers) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasOffers]);

  if (hasExpired) {
    return (
      <Screen {...headerTexts} onRefresh={onRefresh}>
        <EmptyState
          icon="time"
          tone="neutral"
          title={t('requests.expiredTitle')}
          message={t('requests.expiredMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...headerTexts}
      headerRight={<JobStatusBadge status={job.status} />}
      footer={job.allowedActions.includes('cancel') && <CancelRequestButton jobId={job.id} />}
      scrollRef={scrollRef}
      onRefresh={onRefresh}
    >
      {isEditable && job.type === 'emergency' && job.isPositionApproximate && (
        <ApproximatePositionNotice jobId={job.id} />
      )}
      {hasOffers ? (
        <OfferList job={job} offers={offers} nowMs={nowMs} />
      ) : (
        <SearchCard job={job} nowMs={nowMs} />
      )}
      <ChatList jobId={job.id} excludedWorkshopIds={offers.map((offer) => offer.workshopId)} />
      {isEditable && <RequestDetails job={job} hasPositionRow={hasOffers} />}
      {job.type === 'emergency' && <SafetyNotice />}
      <PushPermissionNotice />
    </Screen>
  );
}
