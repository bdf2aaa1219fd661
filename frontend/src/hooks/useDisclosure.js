import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The visibility of a sheet or dialog. Opening it closes the keyboard, which would cover it. */
export function useDisclosure() {
  const [isVisible, setIsVisible] = useState(false);

  function handleOpen() {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return { isVisible, onOpen: handleOpen, onClose: () => setIsVisible(false) };
}
