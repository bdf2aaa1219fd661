import App from '@pannio/frontend/App';
import { installAdapters } from '@pannio/frontend/src/adapters';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each set is evaluated only on its own platform: react-native-maps throws in a browser.
const { devAdapters } =
  Platform.OS === 'web' ? require('./browserAdapters') : require('./phoneAdapters');

installAdapters(devAdapters);
registerRootComponent(App);
