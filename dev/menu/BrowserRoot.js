import App from '@pannio/frontend/App';
import { colors, shadows } from '@pannio/frontend/src/theme/tokens';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import DevMenu from './DevMenu';

const MIN_WIDE_WINDOW_PX = 860;
const MENU_WIDTH_PX = 400;
const PHONE_WIDTH_PX = 390;
const PHONE_HEIGHT_PX = 844;

// Modals attach to the body, so the body is the phone and the menu lives outside it. The transform
// makes the body the containing block of their fixed positions.
const PAGE_CSS = `
  /* A phone's multiline input grows with its text. */
  textarea { field-sizing: content; }
  #dev-menu:not(:empty) { position: fixed; inset: 0; z-index: 10000; display: flex; }
  @media (min-width: ${MIN_WIDE_WINDOW_PX}px) {
    html { display: flex; padding-right: ${MENU_WIDTH_PX}px; overflow: hidden; background: ${colors.track}; }
    body { width: ${PHONE_WIDTH_PX}px; max-height: ${PHONE_HEIGHT_PX}px; margin: auto; transform: scale(1); }
    body { box-shadow: ${shadows.floating.boxShadow}; }
    #dev-menu:not(:empty) { left: auto; width: ${MENU_WIDTH_PX}px; }
  }
`;

const menuElement = Object.assign(document.createElement('aside'), { id: 'dev-menu' });
document.documentElement.append(menuElement);
document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_CSS }));

function openPath(path) {
  window.history.replaceState(null, '', path);
  // In a browser, expo-linking reads the address again on each message event.
  window.postMessage('');
}

/** The app beside the dev menu. A narrow window shows only the app, and Alt+D toggles the menu. */
export default function BrowserRoot() {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_PX;
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    function toggleMenu(event) {
      if (!event.altKey || event.code !== 'KeyD') return;
      event.preventDefault();
      setIsOpen((wasOpen) => !wasOpen);
    }
    // Text inputs stop the propagation of key events, so this listens in the capture phase.
    window.addEventListener('keydown', toggleMenu, true);
    return () => window.removeEventListener('keydown', toggleMenu, true);
  }, []);

  const menu = <DevMenu onOpenPath={openPath} onClose={isWide ? null : () => setIsOpen(false)} />;
  return (
    <>
      <App />
      {(isWide || isOpen) && createPortal(menu, menuElement)}
    </>
  );
}
