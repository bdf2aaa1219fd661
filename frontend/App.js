import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ui';
import RootNavigator from './src/navigation/RootNavigator';
import { watchNetwork } from './src/stores/connectionStore';
import { restoreLogin, useLoginStore } from './src/stores/loginStore';
import { fontAssets } from './src/theme/fontAssets';
import { paperTheme } from './src/theme/libraryThemes';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestoringLogin = useLoginStore((state) => state.isRestoring);
  const isReady = (areFontsLoaded || Boolean(fontError)) && !isRestoringLogin;

  useEffect(() => {
    restoreLogin();
    return watchNetwork();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider theme={paperTheme}>
            <ErrorBoundary>
              <RootNavigator />
              <ToastHost />
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
