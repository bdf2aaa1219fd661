import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { setLanguage } from '../src/i18n';
import { useLoginStore } from '../src/stores/loginStore';
import { installTestAdapters } from './adapters';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

/**
 * Renders `ScreenComponent` on top of another screen, for a user of `role` (null: signed out).
 * `onNavigate` is called with the name and params of each route that the screen opens.
 * `cacheEntries` are `[queryKey, data]` pairs that are cached beforehand.
 */
export async function renderScreen(
  ScreenComponent,
  { params, role = 'driver', language = 'en', adapters, cacheEntries = [] } = {},
) {
  const user = role && {
    id: 'user-1',
    role,
    language,
    name: 'Lena Krüger',
    email: 'lena@example.com',
  };
  installTestAdapters(adapters);
  useLoginStore.setState({ isRestoring: false, token: user && 'test-token', user });
  await setLanguage(language);

  const onNavigate = jest.fn();
  const options = { retry: false, gcTime: Infinity };
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });
  cacheEntries.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  await render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
        onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject" component={ScreenComponent} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  return { onNavigate, queryClient };
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Presses the button of an open sheet that has the same `name` as the one that opened it. */
export async function pressSheetButton(name) {
  await fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

export async function pressAndConfirm(name) {
  await pressButton(name);
  await pressSheetButton(name);
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
