import { getStateFromPath, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '../data/query.ts';
import { linking } from '../navigation/routes.ts';
import { ToastHost } from '../ui/toast.tsx';

const Stack = createNativeStackNavigator();

async function renderWithProviders(children: ReactNode, path?: string): Promise<void> {
  queryClient.clear();
  // A pending clean-up timer would keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  await render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer initialState={path ? getStateFromPath(path, linking.config) : undefined}>
          {children}
        </NavigationContainer>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
}

/** One component or screen, with the providers and toasts that it has in the app. */
export function renderInApp(element: ReactNode): Promise<void> {
  return renderWithProviders(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => element}</Stack.Screen>
      </Stack.Navigator>
      <ToastHost />
    </>,
  );
}

/** The whole app, opened at a link such as `/recipes/carbonara`. */
export function renderApp(path: string): Promise<void> {
  // Loaded here, so that tests of one component do not pay for every feature.
  const { RootNavigator } = jest.requireActual('../navigation/root-navigator.tsx');
  return renderWithProviders(<RootNavigator />, path);
}
