import App from '@pannio/frontend/App';
import { createURL, openURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { DevSettings, Modal, StyleSheet, View } from 'react-native';
import DevMenu from './DevMenu';

// Expo's own menu takes three fingers.
const MENU_TOUCH_COUNT = 4;

function openPath(path) {
  const [, pathname, suffix] = path.match(/^\/([^?#]*)(.*)$/);
  return openURL(`${createURL(pathname)}${suffix}`);
}

/**
 * The app with the dev menu, which opens from React Native's developer menu. Expo Go replaces that
 * menu with its own, so a four-finger tap opens it too.
 */
export default function PhoneRoot() {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  useEffect(() => {
    DevSettings.addMenuItem('Pannio dev menu', () => setIsOpen(true));
  }, []);

  function detectMenuGesture(event) {
    if (event.nativeEvent.touches.length === MENU_TOUCH_COUNT) setIsOpen(true);
  }

  return (
    <View style={styles.root} onTouchStart={detectMenuGesture}>
      <App />
      <Modal visible={isOpen} animationType="slide" onRequestClose={closeMenu}>
        <DevMenu onOpenPath={openPath} onClose={closeMenu} />
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
