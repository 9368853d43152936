import { useNavigation } from '@react-navigation/native';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { TabParams } from './routes.ts';

/** Goes to a tab from anywhere, closing the screens above it. A plain `navigate` would stack a second set of tabs. */
export function useOpenTab(): <Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]) => void {
  const navigation = useNavigation();
  return (screen, params) =>
    navigation.navigate('Tabs', { screen, params } as NavigatorScreenParams<TabParams>, { pop: true });
}
