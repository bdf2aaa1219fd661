import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import QueryProvider from '../api/QueryProvider';
import { ErrorState } from '../components/ui';
import { onboardingRoutes } from '../screens/onboarding/routes';
import { restoreLogin, useLoginStore } from '../stores/loginStore';
import { navigationTheme } from '../theme/libraryThemes';
import { navigationRef, openPendingRoute } from './navigationRef';
import ScreenStack from './ScreenStack';
import SignedInNavigator from './SignedInNavigator';
import { useWorkshopLinks } from './useWorkshopLinks';

export default function RootNavigator() {
  const userId = useLoginStore((state) => state.user?.id ?? null);
  const restoreError = useLoginStore((state) => state.restoreError);
  useWorkshopLinks();

  if (restoreError) return <ErrorState error={restoreError} onRetry={restoreLogin} />;

  return (
    <QueryProvider key={userId} userId={userId}>
      <StatusBar style="dark" />
      <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={openPendingRoute}>
        {userId ? <SignedInNavigator /> : <ScreenStack routes={onboardingRoutes} />}
      </NavigationContainer>
    </QueryProvider>
  );
}
