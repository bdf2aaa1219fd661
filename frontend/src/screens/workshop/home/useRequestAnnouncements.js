import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { translateKey } from '../../../i18n';
import { getJobTitle } from '../../../utils/jobLabels';
import { formatKilometres } from '../../../utils/numberFormat';

/** Tells screen readers about a request that arrives after the first load. */
export function useRequestAnnouncements(requests) {
  const knownIdsRef = useRef(null);

  useEffect(() => {
    if (!requests) return;
    const knownIds = knownIdsRef.current;
    knownIdsRef.current = new Set(requests.map(({ id }) => id));
    const request = knownIds && requests.find(({ id }) => !knownIds.has(id));
    if (!request) return;
    AccessibilityInfo.announceForAccessibility(
      translateKey('workshopJobs.home.newRequest', {
        title: getJobTitle(request),
        distance: formatKilometres(request.distanceKm),
      }),
    );
  }, [requests]);
}
