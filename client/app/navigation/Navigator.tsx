import {
  createNavigationContainerRef,
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Dialog } from '../../components/kit/Dialog';
import { Toast } from '../../components/kit/Toast';
import { SafetyOverlay } from '../../components/safety/SafetyOverlay';
import { colors } from '../../constants/tokens';
import { useIsCovered, useTouchWatch } from '../../hooks/safety/useOverlay';
import { useAccountId, useRuntime } from '../../hooks/useStores';
import { HomeTabs } from './HomeTabs';
import { screens } from './routes';
import { ScreenFrame } from './ScreenFrame';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const SCREENS = Object.entries(screens) as [string, { screen: ComponentType; link?: string }][];
const LINKS = {
  screens: Object.fromEntries(SCREENS.flatMap(([name, { link }]) => (link ? [[name, link]] : []))),
};

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Signing out, or a 401, leads to Welcome. Signing in leads back to where the guest was. */
function useSessionRouting() {
  const { account } = useRuntime();
  useEffect(
    () =>
      account.subscribe(({ stores }) => {
        const stack = navigationRef.isReady() && navigationRef.getRootState();
        if (!stack) return;
        const { routes, key: target } = stack;
        const welcome = routes.findLastIndex(({ name }) => name === 'Welcome');
        if (stores.accountId && welcome > 0) {
          navigationRef.dispatch(StackActions.pop(routes.length - welcome));
          // A link may have opened its screen over an earlier Welcome, which Back must not lead to.
          for (const { name, key: source } of routes.slice(0, welcome))
            if (name === 'Welcome')
              navigationRef.dispatch({ ...StackActions.replace('Home'), source, target });
        }
        // Deferred until the screens have let go of the account that left, so that no form asks to stay.
        else
          setTimeout(() =>
            navigationRef.resetRoot({ routes: [{ name: stores.accountId ? 'Home' : 'Welcome' }] }),
          );
      }),
    [account],
  );
}

function useIncomingLinks(ready: boolean) {
  const { incomingLink } = useRuntime();
  const path = useStore(incomingLink, (state) => state.path);
  useEffect(() => {
    if (!ready || !path) return;
    incomingLink.setState({ path: null });
    const route = getStateFromPath(path, LINKS)?.routes[0];
    if (route && route.name in screens) navigationRef.dispatch(StackActions.push(route.name, route.params));
  }, [ready, path, incomingLink]);
}

export function Navigator() {
  const accountId = useAccountId();
  const isAsking = useStore(useRuntime().feedback.state, ({ question }) => !!question);
  const isCovered = useIsCovered();
  const touchWatch = useTouchWatch();
  const [ready, setReady] = useState(false);
  useSessionRouting();
  useIncomingLinks(ready);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <View {...touchWatch} aria-hidden={isAsking || isCovered} className="flex-1">
        <Stack.Navigator
          initialRouteName={accountId ? 'Home' : 'Welcome'}
          // From iOS 26 a swipe anywhere goes back, which would compete with dragging a map.
          screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        >
          <Stack.Screen name="Home" component={HomeTabs} />
          {SCREENS.map(([name, { screen: Content }]) => (
            <Stack.Screen key={name} name={name}>
              {({ route }) => (
                <ScreenFrame>
                  <Content {...route.params} />
                </ScreenFrame>
              )}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </View>
      <Toast />
      <Dialog />
      {ready && <SafetyOverlay />}
    </NavigationContainer>
  );
}
