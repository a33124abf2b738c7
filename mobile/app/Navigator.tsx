import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useServices } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { navigation } from '@/lib/navigation';
import { ResetAtSignOut } from '@/screens/shell/ResetAtSignOut';
import { TabBar } from '@/screens/shell/TabBar';
import { linking } from './linking';
import { STACK, TABS } from './routes';
import { RouteScreen } from './RouteScreen';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a rightward drag anywhere goes back, so a smeared tap would leave the scoreboard.
  fullScreenGestureEnabled: false,
};

function Tabs(): ReactElement {
  const { key } = useRoute();
  // A tab opened over another screen, like the map over a plan, goes back to that screen.
  const isBottom = useNavigationState(({ routes }) => routes[0]?.key === key);
  return (
    <Tab.Navigator
      backBehavior={isBottom ? 'firstRoute' : 'none'}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {(Object.keys(TABS) as (keyof typeof TABS)[]).map((name) => (
        <Tab.Screen key={name} name={name}>
          {({ route }) => (
            <ResetAtSignOut>
              <RouteScreen route={TABS[name]} params={route.params} tab={name} />
            </ResetAtSignOut>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function Navigator({ onReady }: { onReady(): void }): ReactElement {
  const { dark, page } = useTheme();
  const { signInPrompt } = useServices();
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ enabled: false }}
      onReady={onReady}
      onStateChange={(state) => {
        if (!state?.routes.some(({ name }) => name === 'signIn')) signInPrompt.closed();
      }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="tabs" component={Tabs} />
        {Object.entries(STACK).map(([name, entry]) => (
          <Stack.Screen key={name} name={name} options={entry.options}>
            {({ route }) => <RouteScreen route={entry} params={route.params} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
