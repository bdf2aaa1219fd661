import { registerRootComponent } from 'expo';
import App from './App';
import { installAdapters } from './src/adapters';
import { nativeAdapters } from './src/adapters/nativeAdapters';

installAdapters(nativeAdapters);
registerRootComponent(App);
