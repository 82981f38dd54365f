import type { ComponentType } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Ports } from '../config/portTypes.ts';
import { PortsContext, useTickingClock } from '../hooks/index.ts';
import { FeaturesContext } from '../navigation/index.ts';
import { palettes, SchemeContext } from '../theme/index.ts';
import { features } from './features.ts';
import { Launch } from './Launch.tsx';

export function createApp(ports: Ports): ComponentType {
  return function App() {
    useTickingClock();
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PortsContext value={ports}>
              <FeaturesContext value={features}>
                <SchemeContext value={scheme}>
                  <Launch />
                </SchemeContext>
              </FeaturesContext>
            </PortsContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
