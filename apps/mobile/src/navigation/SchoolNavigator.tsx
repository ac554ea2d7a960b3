import type { Me } from '@pesantren/contract';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { IsTabContext } from '../components/Frame';
import { MeContext } from '../hooks/useMe';
import { MenuContext } from '../hooks/useMenu';
import { useNoticeBanners } from '../hooks/useNotices';
import { deepLinks, dropWaitingLink, hasWaitingLink } from './deepLinks';
import { mayOpen } from './route';
import { RouteGate } from './RouteGate';
import { routes } from './routes';
import { TabBar } from './TabBar';

const Screens = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const navigator = createNavigationContainerRef<ParamListBase>();

function Tabs() {
  useNoticeBanners();
  return (
    <IsTabContext value>
      <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {routes
          .filter(({ tab }) => tab)
          .map((route) => (
            <Tab.Screen key={route.name} name={route.name}>
              {({ route: { params } }) => <RouteGate route={route} params={params} />}
            </Tab.Screen>
          ))}
      </Tab.Navigator>
    </IsTabContext>
  );
}

/** Every screen behind sign-in. */
export function SchoolNavigator({ me }: { me: Me }) {
  useEffect(() => dropWaitingLink, []);
  const menu = useMemo(
    () =>
      routes
        .filter((route) => mayOpen(route, me))
        .map((route) => ({
          ...route,
          open: () =>
            route.tab
              ? navigator.navigate('Tabs', { screen: route.name }, { pop: true })
              : navigator.navigate(route.name),
        })),
    [me],
  );
  return (
    <MeContext value={me}>
      <MenuContext value={menu}>
        <NavigationContainer
          ref={navigator}
          linking={deepLinks}
          initialState={hasWaitingLink() ? undefined : { routes: [{ name: 'Tabs' }] }}
          documentTitle={{ formatter: () => me.school.name }}
        >
          <Screens.Navigator screenOptions={{ headerShown: false }}>
            <Screens.Screen name="Tabs" component={Tabs} />
            {routes
              .filter(({ tab }) => !tab)
              .map((route) => (
                <Screens.Screen key={route.name} name={route.name}>
                  {({ route: { params } }) => <RouteGate route={route} params={params} />}
                </Screens.Screen>
              ))}
          </Screens.Navigator>
        </NavigationContainer>
      </MenuContext>
    </MeContext>
  );
}
