import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { dismissActionToast } from '../components/index.ts';
import { useSession } from '../hooks/index.ts';
import { useColors, useIsWide, useScheme } from '../theme/index.ts';
import type { Feature } from './feature.ts';
import type { StackList, TabList } from './routes.ts';
import { Slot, useFeatures } from './Slot.tsx';
import { TabBar } from './TabBar.tsx';

const Stack = createNativeStackNavigator<StackList>();
const Tab = createBottomTabNavigator<TabList>();

type Destinations = Required<Pick<Feature, 'tabs' | 'screens'>>;

function useDestinations(): Destinations {
  const features = useFeatures();
  const { role } = useSession().account;
  return useMemo(
    () => ({
      tabs: features.flatMap(({ tabs = [] }) => tabs).filter(({ roles }) => roles.includes(role)),
      screens: features
        .flatMap(({ screens = [] }) => screens)
        .filter(({ roles }) => roles.includes(role)),
    }),
    [features, role],
  );
}

function linkingFor({ tabs, screens }: Destinations): LinkingOptions<StackList> {
  const paths = (entries: { name: string; path: string }[]): Record<string, string> =>
    Object.fromEntries(entries.map(({ name, path }) => [name, path]));
  return {
    prefixes: [],
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: paths(tabs) }, ...paths(screens) },
    },
  };
}

function Tabs(): ReactNode {
  const { tabs } = useDestinations();
  const { member } = useSession();
  const onRail = useIsWide();
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: onRail ? 'left' : 'bottom' }}
        tabBar={props => <TabBar {...props} tabs={tabs} onRail={onRail} />}
      >
        {tabs.map(({ name, title, component }) => (
          <Tab.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Tab.Navigator>
      <Slot name={member ? 'memberOverlay' : 'staffOverlay'} />
    </>
  );
}

/** The signed-in role's tabs, with every other screen stacked over them. */
export function RootNavigator(): ReactNode {
  const destinations = useDestinations();
  const { page } = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const linking = useMemo(() => linkingFor(destinations), [destinations]);
  return (
    <NavigationContainer
      linking={linking}
      onStateChange={dismissActionToast}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{
        formatter: options => [options?.title, 'Stepwell'].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {destinations.screens.map(({ name, title, component }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
