import { installAdapters } from '@pannio/frontend/src/adapters';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each module is evaluated only on its own platform: react-native-maps throws in a browser.
const { devAdapters } =
  Platform.OS === 'web' ? require('./browserAdapters') : require('./phoneAdapters');
const { default: AppWithMenu } =
  Platform.OS === 'web' ? require('./menu/BrowserRoot') : require('./menu/PhoneRoot');

installAdapters(devAdapters);
registerRootComponent(AppWithMenu);
