import { useRef } from 'react';

/**
 * Reveals the last fields of the `Screen` that gets `scrollRef`. A form needs it for invalid
 * controls that cannot take the focus, such as dates and choices.
 */
export function useScrollToEnd() {
  const scrollRef = useRef(null);
  return { scrollRef, scrollToEnd: () => scrollRef.current.scrollToEnd({ animated: false }) };
}
