import { useState } from 'react';

/** The visibility of a sheet or dialog. */
export function useDisclosure() {
  const [isVisible, setIsVisible] = useState(false);
  return { isVisible, onOpen: () => setIsVisible(true), onClose: () => setIsVisible(false) };
}
