import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/* eslint-disable @typescript-eslint/no-empty-object-type -- Each feature's manifest adds its own. */
export interface TabParams {}
export interface ScreenParams {}
/* eslint-enable @typescript-eslint/no-empty-object-type -- The rule holds again from here. */

// React Navigation wants plain object types, which an interface is not.
export type TabList = { [Name in keyof TabParams]: TabParams[Name] };
export type StackList = { [Name in keyof ScreenParams]: ScreenParams[Name] } & {
  Tabs: NavigatorScreenParams<TabList>;
};

/** `navigate('Goal')` opens a screen, and `popTo('Tabs', { screen: 'Weight' })` a tab. */
export function useNavigator(): NativeStackNavigationProp<StackList> {
  return useNavigation();
}

/** Parameters are part of the browser's address, so they hold ids and short words only. */
export function useParams<Name extends keyof (StackList & TabList)>(): (StackList & TabList)[Name] {
  return useRoute<RouteProp<StackList & TabList, Name>>().params as (StackList & TabList)[Name];
}
