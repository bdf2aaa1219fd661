import * as Linking from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { useLoginStore } from '../stores/loginStore';
import { navigateWhenReady } from './navigationRef';

// In `pannio://workshop/{id}`, "workshop" is the host rather than part of the path.
const WORKSHOP_LINK_PATTERN = /^[^?#]*\/workshop\/([^/?#]*)/;

/**
 * Opens the profile that a link names, once. It must also be mounted while nobody is signed in,
 * so that it can keep the link until then.
 */
export function useWorkshopLinks() {
  const isSignedIn = useLoginStore((state) => state.user !== null);
  const [link, setLink] = useState(null);
  const openedLinkRef = useRef(null);

  useEffect(() => {
    function receiveUrl(url) {
      const match = url?.match(WORKSHOP_LINK_PATTERN);
      if (match) setLink({ workshopId: match[1] });
    }

    Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isSignedIn || link === openedLinkRef.current) return;
    openedLinkRef.current = link;
    navigateWhenReady('WorkshopProfile', link);
  }, [isSignedIn, link]);
}
